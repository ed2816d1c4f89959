export type PermissionName = 'camera' | 'location';

/**
 * `approximate`: location is granted without precise accuracy.
 * `denied`: not granted, and a request may show the system prompt.
 * `blocked`: only Settings can grant it. On Android only `requestPermission` reports it.
 */
export type PermissionStatus = 'granted' | 'approximate' | 'denied' | 'blocked';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
