import {
  checkMultiple,
  openSettings,
  requestMultiple,
  type AndroidPermission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../../application/ports';

const CAMERA = 'android.permission.CAMERA';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

// Android 12 ignores a request for fine location that does not include coarse location.
const NATIVE_PERMISSIONS: Record<PermissionName, AndroidPermission[]> = {
  camera: [CAMERA],
  location: [FINE_LOCATION, COARSE_LOCATION],
};

function combineStatuses(
  statuses: Partial<Record<AndroidPermission, NativeStatus>>,
): PermissionStatus {
  const status = statuses[CAMERA] ?? statuses[FINE_LOCATION];
  if (status === 'granted') {
    return 'granted';
  }
  if (statuses[COARSE_LOCATION] === 'granted') {
    return 'approximate';
  }
  return status === 'denied' ? 'denied' : 'blocked';
}

export class AndroidPermissions implements Permissions {
  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return combineStatuses(await checkMultiple(NATIVE_PERMISSIONS[name]));
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    return combineStatuses(await requestMultiple(NATIVE_PERMISSIONS[name]));
  }

  openSettings(): Promise<void> {
    return openSettings('application');
  }
}
