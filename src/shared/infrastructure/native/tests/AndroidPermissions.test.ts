import * as library from 'react-native-permissions';
import { AndroidPermissions } from '../AndroidPermissions';

jest.mock('react-native-permissions', () => ({
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
  openSettings: jest.fn(),
}));

/** Android's checks report a blocked permission as denied. */
function setAndroidStatuses(statuses: Record<string, string>) {
  const getStatus = (name: string) => statuses[name.replace('android.permission.', '')];
  (library.requestMultiple as jest.Mock).mockImplementation(async (names: string[]) =>
    Object.fromEntries(names.map(name => [name, getStatus(name)])),
  );
  (library.checkMultiple as jest.Mock).mockImplementation(async (names: string[]) =>
    Object.fromEntries(names.map(name => [name, getStatus(name)?.replace('blocked', 'denied')])),
  );
}

describe('AndroidPermissions', () => {
  const permissions = new AndroidPermissions();

  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('requestPermission maps camera status %s to %s', async (status, expectedStatus) => {
    setAndroidStatuses({ CAMERA: status });
    expect(await permissions.requestPermission('camera')).toBe(expectedStatus);
  });

  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])(
    'requestPermission maps fine=%s and coarse=%s to %s',
    async (fineStatus, coarseStatus, expectedStatus) => {
      setAndroidStatuses({
        ACCESS_FINE_LOCATION: fineStatus,
        ACCESS_COARSE_LOCATION: coarseStatus,
      });
      expect(await permissions.requestPermission('location')).toBe(expectedStatus);
    },
  );

  test('checkPermission does not retain the blocked status of a request', async () => {
    setAndroidStatuses({ CAMERA: 'blocked' });
    await permissions.requestPermission('camera');
    expect(await permissions.checkPermission('camera')).toBe('denied');
  });

  test('openSettings opens the settings of the app', async () => {
    await permissions.openSettings();
    expect(library.openSettings).toHaveBeenCalledWith('application');
  });
});
