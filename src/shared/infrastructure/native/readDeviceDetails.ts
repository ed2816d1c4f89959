import { upperFirst } from 'es-toolkit/string';
import DeviceInfo from 'react-native-device-info';
import type { DeviceDetails } from '../../application/ports';

export function readDeviceDetails(): DeviceDetails {
  return {
    model: `${upperFirst(DeviceInfo.getBrand())} ${DeviceInfo.getModel()}`,
    operatingSystem: `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
    appVersion: `${DeviceInfo.getVersion()} (${DeviceInfo.getBuildNumber()})`,
  };
}
