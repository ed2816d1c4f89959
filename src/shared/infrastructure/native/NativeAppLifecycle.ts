import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { AppLifecycle, Unsubscribe } from '../../application/ports';

export class NativeAppLifecycle implements AppLifecycle {
  onForeground(listener: () => void): Unsubscribe {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  }

  hideSplashScreen(): Promise<void> {
    return BootSplash.hide({ fade: true });
  }
}
