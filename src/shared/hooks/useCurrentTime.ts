import { useEffect, useReducer } from 'react';
import { DEVICE_ADAPTERS } from '../infrastructure';
import { useService } from './useService';

const TICK_INTERVAL_MS = 1000;

/** Milliseconds since the Unix epoch. Renders again every second while `isTicking` is true. */
export function useCurrentTime(isTicking: boolean): number {
  const { clock } = useService(DEVICE_ADAPTERS);
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);
  useEffect(
    () => (isTicking ? clock.startTimer(incrementTickCount, TICK_INTERVAL_MS) : undefined),
    [clock, isTicking, tickCount],
  );
  return clock.getTime();
}
