import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { PermissionName, PermissionStatus } from '../application/ports';
import { DEVICE_ADAPTERS } from '../infrastructure';
import { useService } from './useService';

interface Permission {
  /** Null until the first check completes. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<PermissionStatus>;
  openSettings: () => void;
}

export function isPermissionGranted(status: PermissionStatus | null): boolean {
  return status === 'granted' || status === 'approximate';
}

/** Checks again when the screen gains focus and on return from Settings. */
export function usePermission(name: PermissionName): Permission {
  const { appLifecycle, permissions } = useService(DEVICE_ADAPTERS);
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useFocusEffect(
    useCallback(() => {
      const checkPermission = (): void => void permissions.checkPermission(name).then(setStatus);
      checkPermission();
      return appLifecycle.onForeground(checkPermission);
    }, [appLifecycle, permissions, name]),
  );

  const requestPermission = useCallback(async () => {
    const result = await permissions.requestPermission(name);
    setStatus(result);
    return result;
  }, [permissions, name]);

  return { status, requestPermission, openSettings: () => void permissions.openSettings() };
}
