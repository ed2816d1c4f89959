import { readDeviceDetails } from '../readDeviceDetails';

jest.mock('react-native-device-info', () => ({
  getBrand: () => 'samsung',
  getModel: () => 'SM-A146B',
  getSystemName: () => 'Android',
  getSystemVersion: () => '15',
  getVersion: () => '1.0.0',
  getBuildNumber: () => '12',
}));

test('readDeviceDetails returns the model, operating system and app version', () => {
  expect(readDeviceDetails()).toEqual({
    model: 'Samsung SM-A146B',
    operatingSystem: 'Android 15',
    appVersion: '1.0.0 (12)',
  });
});
