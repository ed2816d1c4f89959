import { AppState, DeviceEventEmitter } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { NativeAppLifecycle } from '../NativeAppLifecycle';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

jest
  .mocked(AppState.addEventListener)
  .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));

describe('NativeAppLifecycle', () => {
  test.each([
    ['active', 1],
    ['inactive', 0],
    ['background', 0],
  ])('onForeground responds to state %s with %d calls', (state, expectedCallCount) => {
    const listener = jest.fn();
    new NativeAppLifecycle().onForeground(listener);
    DeviceEventEmitter.emit('change', state);
    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('onForeground does not call a listener after it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = new NativeAppLifecycle().onForeground(listener);
    unsubscribe();
    DeviceEventEmitter.emit('change', 'active');
    expect(listener).not.toHaveBeenCalled();
  });

  test('hideSplashScreen fades the splash screen out', async () => {
    await new NativeAppLifecycle().hideSplashScreen();
    expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
  });
});
