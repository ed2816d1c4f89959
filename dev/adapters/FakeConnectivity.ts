import type { Connectivity, Unsubscribe } from '../../src/shared/application/ports';
import { ListenerSet } from './ListenerSet';

export class FakeConnectivity implements Connectivity {
  private isConnected = true;
  private readonly listeners = new ListenerSet<boolean>();

  isOnline(): boolean {
    return this.isConnected;
  }

  onChange(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.isConnected) {
      this.isConnected = isOnline;
      this.listeners.notifyListeners(isOnline);
    }
  }
}
