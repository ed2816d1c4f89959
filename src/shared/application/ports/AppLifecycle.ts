import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  /**
   * Calls `listener` each time the app returns to the foreground, which includes the end of a
   * permission request, a capture or a pick. `listener` must not start one or discard user input.
   */
  onForeground(listener: () => void): Unsubscribe;
  hideSplashScreen(): Promise<void>;
}
