import {
  check,
  checkLocationAccuracy,
  openSettings,
  request,
  requestLocationAccuracy,
  type IOSPermission,
  type LocationAccuracy,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../../application/ports';

const NATIVE_PERMISSIONS: Record<PermissionName, IOSPermission> = {
  camera: 'ios.permission.CAMERA',
  location: 'ios.permission.LOCATION_WHEN_IN_USE',
};

// A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const PRECISE_LOCATION_PURPOSE_KEY = 'SiteVisit';

async function resolveStatus(
  name: PermissionName,
  status: NativeStatus,
  getAccuracy: () => Promise<LocationAccuracy>,
): Promise<PermissionStatus> {
  if (status !== 'granted') {
    return status === 'denied' ? 'denied' : 'blocked';
  }
  return name === 'location' && (await getAccuracy()) === 'reduced' ? 'approximate' : 'granted';
}

export class IosPermissions implements Permissions {
  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return resolveStatus(name, await check(NATIVE_PERMISSIONS[name]), checkLocationAccuracy);
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    return resolveStatus(name, await request(NATIVE_PERMISSIONS[name]), () =>
      requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY }),
    );
  }

  openSettings(): Promise<void> {
    return openSettings('application');
  }
}
