import { isAccuracyUsable, type Coordinates } from '@kosmark/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePermission, useService, watchFreshFixes } from '../../../shared/hooks';
import { DEVICE_ADAPTERS } from '../../../shared/infrastructure';

const FIX_TIMEOUT_MS = 30_000;

interface LocationRequest {
  state: 'idle' | 'locating' | 'denied' | 'timed_out';
  requestLocation: () => Promise<void>;
  openSettings: () => void;
}

/** Waits for one fresh and accurate fix. */
export function useLocationRequest(onLocated: (position: Coordinates) => void): LocationRequest {
  const adapters = useService(DEVICE_ADAPTERS);
  const { status, requestPermission, openSettings } = usePermission('location');
  const [state, setState] = useState<LocationRequest['state']>('idle');
  const reportPosition = useEffectEvent(onLocated);

  useEffect(() => {
    if (state !== 'locating') {
      return undefined;
    }
    const cancelTimeout = adapters.clock.startTimer(() => setState('timed_out'), FIX_TIMEOUT_MS);
    const stopWatching = watchFreshFixes(adapters, fix => {
      if (isAccuracyUsable(fix.accuracyM)) {
        setState('idle');
        reportPosition(fix);
      }
    });
    return () => {
      cancelTimeout();
      stopWatching();
    };
  }, [adapters, state]);

  return {
    state: state === 'denied' && status === 'granted' ? 'idle' : state,
    requestLocation: async () =>
      setState((await requestPermission()) === 'granted' ? 'locating' : 'denied'),
    openSettings,
  };
}
