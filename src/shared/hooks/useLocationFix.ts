import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { TimestampedFix } from '../application/ports';
import { DEVICE_ADAPTERS } from '../infrastructure';
import { useService } from './useService';

const MAX_FIX_AGE_MS = 30_000;

/** Providers begin by repeating their last fix, which can be from the previous site. */
export function isFreshFix(fix: TimestampedFix, currentTime: number): boolean {
  return Math.abs(currentTime - fix.timestamp) <= MAX_FIX_AGE_MS;
}

/** Follows the device while the screen has focus. `isEnabled` requires the location permission. */
export function useLocationFix(isEnabled: boolean): TimestampedFix | null {
  const { clock, locationProvider } = useService(DEVICE_ADAPTERS);
  const [fix, setFix] = useState<TimestampedFix | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      setFix(previousFix =>
        previousFix && isFreshFix(previousFix, clock.getTime()) ? previousFix : null,
      );
      let firstTimestamp: number | undefined;
      return locationProvider.watchPosition(newFix => {
        firstTimestamp ??= newFix.timestamp;
        if (isFreshFix(newFix, clock.getTime())) {
          setFix(newFix);
        } else if (newFix.timestamp > firstTimestamp) {
          // It was measured during this watch, so satellite time differs from the phone's clock.
          setFix({ ...newFix, timestamp: clock.getTime() });
        }
      });
    }, [clock, isEnabled, locationProvider]),
  );

  return isEnabled ? fix : null;
}
