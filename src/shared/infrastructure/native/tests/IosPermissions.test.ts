import * as library from 'react-native-permissions';
import { IosPermissions } from '../IosPermissions';

jest.mock('react-native-permissions', () => ({
  check: jest.fn(),
  request: jest.fn(),
  checkLocationAccuracy: jest.fn(),
  requestLocationAccuracy: jest.fn(),
  openSettings: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('IosPermissions', () => {
  const permissions = new IosPermissions();

  beforeEach(() => jest.mocked(library.checkLocationAccuracy).mockResolvedValue('reduced'));

  test.each([
    ['camera', 'granted', 'granted'],
    ['camera', 'denied', 'denied'],
    ['camera', 'blocked', 'blocked'],
    ['location', 'granted', 'approximate'],
    ['location', 'blocked', 'blocked'],
    ['location', 'unavailable', 'blocked'],
  ] as const)(
    'checkPermission maps %s status %s to %s under reduced accuracy',
    async (name, status, expectedStatus) => {
      jest.mocked(library.check).mockResolvedValue(status);
      expect(await permissions.checkPermission(name)).toBe(expectedStatus);
    },
  );

  test.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ] as const)(
    'requestPermission maps the chosen accuracy %s to %s',
    async (accuracy, expectedStatus) => {
      jest.mocked(library.request).mockResolvedValue('granted');
      jest.mocked(library.requestLocationAccuracy).mockResolvedValue(accuracy);
      expect(await permissions.requestPermission('location')).toBe(expectedStatus);
    },
  );

  test('requestPermission does not request accuracy after a refusal', async () => {
    jest.mocked(library.request).mockResolvedValue('blocked');
    await permissions.requestPermission('location');
    expect(library.requestLocationAccuracy).not.toHaveBeenCalled();
  });

  test('openSettings opens the settings of the app', async () => {
    await permissions.openSettings();
    expect(library.openSettings).toHaveBeenCalledWith('application');
  });
});
