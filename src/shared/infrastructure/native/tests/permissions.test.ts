import * as library from 'react-native-permissions';
import { AndroidPermissions } from '../AndroidPermissions';
import { IosPermissions } from '../IosPermissions';

jest.mock('react-native-permissions', () => ({
  check: jest.fn(),
  request: jest.fn(),
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
  checkLocationAccuracy: jest.fn(),
  requestLocationAccuracy: jest.fn(),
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

beforeEach(() => jest.clearAllMocks());

describe('AndroidPermissions', () => {
  const permissions = new AndroidPermissions();

  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('requestPermission maps camera status %s to %s', async (status, expected) => {
    setAndroidStatuses({ CAMERA: status });
    expect(await permissions.requestPermission('camera')).toBe(expected);
  });

  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])('requestPermission maps fine=%s and coarse=%s to %s', async (fine, coarse, expected) => {
    setAndroidStatuses({ ACCESS_FINE_LOCATION: fine, ACCESS_COARSE_LOCATION: coarse });
    expect(await permissions.requestPermission('location')).toBe(expected);
  });

  test('checkPermission does not retain the blocked status of a request', async () => {
    setAndroidStatuses({ CAMERA: 'blocked' });
    await permissions.requestPermission('camera');
    expect(await permissions.checkPermission('camera')).toBe('denied');
  });
});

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
    async (name, status, expected) => {
      jest.mocked(library.check).mockResolvedValue(status);
      expect(await permissions.checkPermission(name)).toBe(expected);
    },
  );

  test.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ] as const)('requestPermission maps the chosen accuracy %s to %s', async (accuracy, expected) => {
    jest.mocked(library.request).mockResolvedValue('granted');
    jest.mocked(library.requestLocationAccuracy).mockResolvedValue(accuracy);
    expect(await permissions.requestPermission('location')).toBe(expected);
  });

  test('requestPermission does not request accuracy after a refusal', async () => {
    jest.mocked(library.request).mockResolvedValue('blocked');
    await permissions.requestPermission('location');
    expect(library.requestLocationAccuracy).not.toHaveBeenCalled();
  });
});

test.each([AndroidPermissions, IosPermissions])('%p opens the app settings', async Adapter => {
  await new Adapter().openSettings();
  expect(library.openSettings).toHaveBeenCalledWith('application');
});
