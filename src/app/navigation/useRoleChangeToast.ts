import { ROLE_LABELS } from '@kosmark/domain';
import { useEffect, useRef } from 'react';
import { useCurrentUser } from '../../shared/hooks';
import { useToast } from '../../shared/ui';

/** A role change adds and removes screens, the open one included, so the user is told why. */
export function useRoleChangeToast(): void {
  const { role } = useCurrentUser();
  const showToast = useToast();
  const previousRoleRef = useRef(role);

  useEffect(() => {
    if (role !== previousRoleRef.current) {
      previousRoleRef.current = role;
      showToast(`Your role has been changed to ${ROLE_LABELS[role]}.`, 'info');
    }
  }, [role, showToast]);
}
