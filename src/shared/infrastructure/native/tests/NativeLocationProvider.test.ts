import { DeviceEventEmitter, NativeModules } from 'react-native';

// Only the native module is replaced, so the library's own watch ids and listeners are exercised.
const nativeModule = {
  setConfiguration: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCGeolocation = nativeModule;
const { NativeLocationProvider } = jest.requireActual<typeof import('../NativeLocationProvider')>(
  '../NativeLocationProvider',
);

let provider: InstanceType<typeof NativeLocationProvider>;
const unsubscribeFunctions: (() => void)[] = [];

function watchPosition() {
  const listener = jest.fn();
  const unsubscribe = provider.watchPosition(listener);
  unsubscribeFunctions.push(unsubscribe);
  return { listener, unsubscribe };
}

function emitPosition({ accuracy = 8, timestamp = 1_800_000_000_000.4, mocked = false } = {}) {
  const coords = { latitude: 17.9, longitude: 73.9, accuracy };
  DeviceEventEmitter.emit('geolocationDidChange', { coords, timestamp, mocked });
}

function emitUnavailableError(source: string) {
  const message = `Location not available (${source}).`;
  DeviceEventEmitter.emit('geolocationError', { code: 2, message });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  provider = new NativeLocationProvider();
});

afterEach(() => {
  unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe());
  jest.useRealTimers();
});

describe('NativeLocationProvider', () => {
  test('selects Play services without permission prompts or background updates', () => {
    expect(nativeModule.setConfiguration).toHaveBeenCalledWith({
      locationProvider: 'playServices',
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
  });

  test('requests uncached, high-accuracy fixes without a distance filter', () => {
    watchPosition();
    expect(nativeModule.startObserving).toHaveBeenCalledWith(
      expect.objectContaining({ enableHighAccuracy: true, maximumAge: 0, distanceFilter: 0 }),
    );
  });

  test('converts a position to a fix', () => {
    const { listener } = watchPosition();
    emitPosition();
    expect(listener.mock.calls).toEqual([
      [{ lat: 17.9, lng: 73.9, accuracyM: 8, isMockLocation: false, timestamp: 1_800_000_000_000 }],
    ]);
  });

  test.each([
    ['the measurement time of a stale fix', { timestamp: 1000 }, { timestamp: 1000 }],
    ['the accuracy of an approximate fix', { accuracy: 2000 }, { accuracyM: 2000 }],
    ['a mock location', { mocked: true }, { isMockLocation: true }],
  ])('reports %s', (_description, position, expected) => {
    const { listener } = watchPosition();
    emitPosition(position);
    expect(listener).toHaveBeenCalledWith(expect.objectContaining(expected));
  });

  test('drops a fix with a negative accuracy', () => {
    const { listener } = watchPosition();
    emitPosition({ accuracy: -1 });
    expect(listener).not.toHaveBeenCalled();
  });

  test('keeps a listener subscribed while others subscribe and unsubscribe', () => {
    const first = watchPosition();
    const second = watchPosition();
    first.unsubscribe();
    watchPosition().unsubscribe();
    emitPosition();
    expect(nativeModule.stopObserving).not.toHaveBeenCalled();
    expect(second.listener).toHaveBeenCalledTimes(1);
  });

  test('stops observing when the last listener unsubscribes', () => {
    watchPosition().unsubscribe();
    expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
  });

  test('keeps the watch running through a weak signal', () => {
    watchPosition();
    emitUnavailableError('FusedLocationProvider');
    jest.advanceTimersByTime(60_000);
    expect(nativeModule.stopObserving).not.toHaveBeenCalled();
  });

  test('restarts the watch after 3 s when location services are off', () => {
    watchPosition();
    emitUnavailableError('FusedLocationProvider/settings');
    jest.advanceTimersByTime(3000);
    expect(nativeModule.startObserving).toHaveBeenCalledTimes(2);
  });

  test('cancels a pending restart when the last listener unsubscribes', () => {
    const { unsubscribe } = watchPosition();
    emitUnavailableError('FusedLocationProvider/settings');
    unsubscribe();
    jest.advanceTimersByTime(3000);
    expect(nativeModule.startObserving).toHaveBeenCalledTimes(1);
  });
});
