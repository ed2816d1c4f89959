import type { AppLifecycle, Unsubscribe } from '../../src/shared/application/ports';
import { ListenerSet } from './ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  isSplashScreenVisible = true;
  private readonly listeners = new ListenerSet();

  onForeground(listener: () => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  async hideSplashScreen(): Promise<void> {
    this.isSplashScreenVisible = false;
  }

  enterForeground(): void {
    this.listeners.notifyListeners();
  }
}
