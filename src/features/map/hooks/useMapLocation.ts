import type { Coordinates } from '@kosmark/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  isPermissionGranted,
  useLocationFix,
  useRequestedPermission,
  useService,
} from '../../../shared/hooks';
import { DEVICE_ADAPTERS } from '../../../shared/infrastructure';
import { useToast } from '../../../shared/ui';

const FIX_TIMEOUT_MS = 20_000;

export interface MapLocation {
  permission: 'unknown' | 'granted' | 'denied';
  position: Coordinates | null;
  isLocating: boolean;
  /** Passes the position to `onLocated` as soon as there is one. */
  locateUser: () => void;
  openSettings: () => void;
}

/** Requests the location permission when the map opens, and follows the device. */
export function useMapLocation(onLocated: (position: Coordinates) => void): MapLocation {
  const { clock } = useService(DEVICE_ADAPTERS);
  const showToast = useToast();
  const { status, openSettings } = useRequestedPermission('location');
  const isGranted = isPermissionGranted(status);
  const position = useLocationFix(isGranted);
  const [isLocating, setIsLocating] = useState(false);
  const reportPosition = useEffectEvent(onLocated);

  useEffect(() => {
    if (!isLocating) {
      return undefined;
    }
    if (position) {
      setIsLocating(false);
      reportPosition(position);
      return undefined;
    }
    return clock.startTimer(() => {
      setIsLocating(false);
      showToast('Could not find you. Check that the phone’s location is on.', 'error');
    }, FIX_TIMEOUT_MS);
  }, [clock, isLocating, position, showToast]);

  const checkedPermission = isGranted ? 'granted' : 'denied';
  return {
    permission: status === null ? 'unknown' : checkedPermission,
    position,
    isLocating,
    locateUser: () => setIsLocating(true),
    openSettings,
  };
}
