import { getCalendarDate, type CalendarDate } from '@kosmark/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { DEVICE_ADAPTERS } from '../infrastructure';
import { useService } from './useService';

/** The current date in Asia/Kolkata, read on each render and on return to the foreground. */
export function useToday(): CalendarDate {
  const { appLifecycle, clock } = useService(DEVICE_ADAPTERS);
  const subscribe = useCallback(
    (listener: () => void) => appLifecycle.onForeground(listener),
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, () => getCalendarDate(clock.getTime()));
}
