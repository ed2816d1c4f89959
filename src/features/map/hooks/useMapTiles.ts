import { useEffect, useState } from 'react';
import type { DeviceAdapters } from '../../../shared/application/ports';
import { useIsOnline, useService } from '../../../shared/hooks';
import { DEVICE_ADAPTERS } from '../../../shared/infrastructure';

const TILE_TIMEOUT_MS = 15_000;

export type MapFailure = 'key_missing' | 'offline' | 'timeout';

export interface MapTiles extends Pick<DeviceAdapters, 'MapView'> {
  /** The `key` of `MapView`: mounting it again is the only way to reload its tiles. */
  retryCount: number;
  failure: MapFailure | null;
  onTilesLoaded: () => void;
  retryLoading: () => void;
}

/** The Maps SDK has no event for a tile error, so a timeout and connectivity imply one. */
export function useMapTiles(): MapTiles {
  const { clock, MapView } = useService(DEVICE_ADAPTERS);
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'timeout'>('loading');

  useEffect(
    () =>
      status === 'loading'
        ? clock.startTimer(() => setStatus('timeout'), TILE_TIMEOUT_MS)
        : undefined,
    [clock, status],
  );

  function getFailure(): MapFailure | null {
    if (!MapView) {
      return 'key_missing';
    }
    if (!isOnline) {
      return 'offline';
    }
    return status === 'timeout' ? 'timeout' : null;
  }

  function retryLoading(): void {
    setRetryCount(retryCount + 1);
    setStatus('loading');
  }

  return {
    MapView,
    retryCount,
    failure: getFailure(),
    onTilesLoaded: () => setStatus('loaded'),
    retryLoading,
  };
}
