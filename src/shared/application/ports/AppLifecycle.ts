import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  /** Calls `listener` each time the app returns to the foreground. */
  onForeground(listener: () => void): Unsubscribe;
  hideSplashScreen(): Promise<void>;
}
