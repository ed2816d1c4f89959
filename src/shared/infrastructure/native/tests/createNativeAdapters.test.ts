import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createNativeAdapters } from '../createNativeAdapters';
import { GoogleMapView } from '../map/GoogleMapView';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({ types: {} }));
// axios looks for XMLHttpRequest while it loads; React Native defines it, but its Jest preset does not.
jest.mock('axios', () => {
  Object.assign(globalThis, { XMLHttpRequest: jest.fn() });
  return jest.requireActual('axios');
});
jest.mock('react-native-blob-util', () => jest.requireActual('./blobUtilMock'));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-device-info', () =>
  jest.requireActual('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-maps', () => jest.requireActual('./mapsMock'));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));

describe('createNativeAdapters', () => {
  test('supplies the map when this platform has a Maps key', () => {
    expect(createNativeAdapters({ [Platform.OS]: 'key' }).MapView).toBe(GoogleMapView);
  });

  test.each([undefined, ''])('supplies no map when the key of this platform is %p', apiKey => {
    const mapsApiKeys = { android: 'key', ios: 'key', [Platform.OS]: apiKey };
    expect(createNativeAdapters(mapsApiKeys).MapView).toBeNull();
  });

  test('opens a separate database for each storage', () => {
    jest.mocked(createAsyncStorage).mockClear();
    createNativeAdapters({});
    const databaseNames = jest.mocked(createAsyncStorage).mock.calls.flat();
    expect(databaseNames).toEqual(['installation', 'cache', 'outbox', 'settings']);
  });
});
