import type { Unsubscribe } from './Unsubscribe';

export interface Connectivity {
  /** False only when the device has no network. True does not imply that the server is reachable. */
  isOnline(): boolean;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
