import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Connectivity, Unsubscribe } from '../../application/ports';

export class NativeConnectivity implements Connectivity {
  private readonly onlineStore = createStore<boolean>(() => true);

  constructor() {
    // The reachability probe requests a Google host, so it reports an intranet as offline.
    // `configure` discards existing listeners, so it comes first.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener(({ isConnected }) => this.onlineStore.setState(isConnected !== false));
  }

  isOnline(): boolean {
    return this.onlineStore.getState();
  }

  onChange(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.onlineStore.subscribe(isOnline => listener(isOnline));
  }
}
