import type { PermissionStatus } from '../../src/shared/application/ports';
import { DIVISION_OFFICE, type FakePosition } from '../adapters/FakeLocationProvider';
import type { MapCondition } from '../adapters/views/applyMapCondition';

/** The state of a simulated phone that the control panel and the browser tests change. */
export interface PhoneSettings {
  isOnline: boolean;
  position: FakePosition | null;
  /** Moves the reported fix east of `position`. */
  eastOffsetM: number;
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  /** Takes effect at the next launch. */
  mapCondition: MapCondition;
}

const DEFAULT_SETTINGS: PhoneSettings = {
  isOnline: true,
  position: DIVISION_OFFICE,
  eastOffsetM: 0,
  cameraPermission: 'granted',
  locationPermission: 'granted',
  mapCondition: 'available',
};

/** Each value of the `device` query parameter is a phone with its own storage and settings. */
export const DEVICE_NUMBER = Number(new URLSearchParams(window.location.search).get('device') ?? 1);
export const DEVICE_KEY = `kosmark-phone-${DEVICE_NUMBER}`;

/** The dev server proxies this path to the API. */
export const PROXIED_API_URL = `${window.location.origin}/api`;

export function loadPhoneSettings(defaults: Partial<PhoneSettings> = {}): PhoneSettings {
  const stored: Partial<PhoneSettings> = JSON.parse(localStorage.getItem(DEVICE_KEY) ?? '{}');
  return { ...DEFAULT_SETTINGS, ...defaults, ...stored };
}

export function savePhoneSettings(settings: PhoneSettings): void {
  localStorage.setItem(DEVICE_KEY, JSON.stringify(settings));
}
