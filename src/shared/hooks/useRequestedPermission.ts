import { useEffect, useRef } from 'react';
import type { PermissionName } from '../application/ports';
import { usePermission } from './usePermission';

/**
 * Requests the permission at most once per mount. On Android every request ends with a foreground
 * event, and the check that follows reports a blocked permission as `denied` again.
 */
export function useRequestedPermission(name: PermissionName): ReturnType<typeof usePermission> {
  const permission = usePermission(name);
  const { status, requestPermission } = permission;
  const hasRequestedRef = useRef(false);

  useEffect(() => {
    if (status === 'denied' && !hasRequestedRef.current) {
      hasRequestedRef.current = true;
      void requestPermission();
    }
  }, [requestPermission, status]);

  return permission;
}
