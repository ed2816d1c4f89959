import { useCallback, useSyncExternalStore } from 'react';
import { DEVICE_ADAPTERS } from '../infrastructure';
import { useService } from './useService';

export function useIsOnline(): boolean {
  const { connectivity } = useService(DEVICE_ADAPTERS);
  const subscribe = useCallback(
    (listener: () => void) => connectivity.onChange(listener),
    [connectivity],
  );
  return useSyncExternalStore(subscribe, () => connectivity.isOnline());
}
