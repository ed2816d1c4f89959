export interface DeviceDetails {
  /** For example `Samsung SM-A146B`. */
  model: string;
  /** For example `Android 15`. */
  operatingSystem: string;
  /** For example `1.0.0 (12)`. */
  appVersion: string;
}
