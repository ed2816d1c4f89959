import type { User } from '@kosmark/domain';
import { useApiMutation, type AsyncAction } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { useErrorToast, useToast } from '../../../shared/ui';
import { setUserActive } from '../infrastructure/usersApi';

interface AccountStatusChange {
  isActive: boolean;
  /** Opens the transfer of the user's projects after the change. */
  shouldTransfer?: boolean;
}

export function useAccountStatus(user: User): AsyncAction<AccountStatusChange> {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  return useApiMutation({
    sendRequest: (api, { isActive }: AccountStatusChange) => setUserActive(api, user.id, isActive),
    change: { entity: 'user', id: user.id },
    onSuccess: (_user, { isActive, shouldTransfer }) => {
      showToast(`${user.name} ${isActive ? 'can sign in again' : 'can no longer sign in'}`);
      if (shouldTransfer) {
        navigation.navigate('TransferProjects', { userId: user.id });
      }
    },
    onError: showErrorToast,
  });
}
