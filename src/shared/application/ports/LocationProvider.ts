import type { LocationFix } from '@kosmark/domain';
import type { Unsubscribe } from './Unsubscribe';

export interface TimestampedFix extends LocationFix {
  /** When the position was measured, in milliseconds since the Unix epoch. */
  timestamp: number;
}

export interface LocationProvider {
  /**
   * Requires the location permission. The first fixes can be stale or inaccurate, and none
   * arrives while location services are off, so callers validate fixes and apply a timeout.
   */
  watchPosition(listener: (fix: TimestampedFix) => void): Unsubscribe;
}
