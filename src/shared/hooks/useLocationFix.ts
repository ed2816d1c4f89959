import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { DeviceAdapters, TimestampedFix, Unsubscribe } from '../application/ports';
import { DEVICE_ADAPTERS } from '../infrastructure';
import { useService } from './useService';

const MAX_FIX_AGE_MS = 30_000;
/** Cached fixes arrive within this time after a watch starts. */
const CACHED_FIX_DELIVERY_MS = 2_000;

/** Providers begin by repeating their last fix, which can be from the previous site. */
export function isFreshFix(fix: TimestampedFix, currentTime: number): boolean {
  return Math.abs(currentTime - fix.timestamp) <= MAX_FIX_AGE_MS;
}

export function watchFreshFixes(
  { clock, locationProvider }: Pick<DeviceAdapters, 'clock' | 'locationProvider'>,
  listener: (fix: TimestampedFix) => void,
): Unsubscribe {
  const startTime = clock.getTime();
  let previousTimestamp = Infinity;
  return locationProvider.watchPosition(fix => {
    const currentTime = clock.getTime();
    const isMeasuredDuringWatch =
      currentTime - startTime >= CACHED_FIX_DELIVERY_MS && fix.timestamp > previousTimestamp;
    previousTimestamp = fix.timestamp;
    if (isFreshFix(fix, currentTime)) {
      listener(fix);
    } else if (isMeasuredDuringWatch) {
      // The fix carries satellite time, and the phone's clock is wrong.
      listener({ ...fix, timestamp: currentTime });
    }
  });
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
      return watchFreshFixes({ clock, locationProvider }, setFix);
    }, [clock, isEnabled, locationProvider]),
  );

  return isEnabled ? fix : null;
}
