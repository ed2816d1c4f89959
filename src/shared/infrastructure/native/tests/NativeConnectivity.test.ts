import NetInfo from '@react-native-community/netinfo';
import { NativeConnectivity } from '../NativeConnectivity';

const mockListeners = new Set<(state: object) => void>();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(() => mockListeners.clear()),
  addEventListener: (listener: () => void) => mockListeners.add(listener),
}));

function emitState(isConnected: boolean | null) {
  mockListeners.forEach(listener => listener({ isConnected, isInternetReachable: false }));
}

describe('NativeConnectivity', () => {
  test('is online before the first network state', () => {
    expect(new NativeConnectivity().isOnline()).toBe(true);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected=%s to %s when the internet is unreachable', (isConnected, expected) => {
    const connectivity = new NativeConnectivity();
    emitState(isConnected);
    expect(connectivity.isOnline()).toBe(expected);
  });

  test('notifies a listener only of changes', () => {
    const listener = jest.fn();
    new NativeConnectivity().onChange(listener);
    [true, false, false, true].forEach(emitState);
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('does not notify a listener after it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = new NativeConnectivity().onChange(listener);
    unsubscribe();
    emitState(false);
    expect(listener).not.toHaveBeenCalled();
  });

  test('disables the reachability probe', () => {
    new NativeConnectivity().isOnline();
    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });
});
