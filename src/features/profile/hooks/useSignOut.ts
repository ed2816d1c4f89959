import { useService } from '../../../shared/hooks';
import { SessionManager } from '../../../shared/infrastructure';
import { formatCount, useConfirmation, useErrorToast } from '../../../shared/ui';
import { useOutboxItems } from '../../outbox';

export function useSignOut(): () => Promise<void> {
  const sessionManager = useService(SessionManager);
  const requestConfirmation = useConfirmation();
  const showErrorToast = useErrorToast();
  const outboxItemCount = useOutboxItems().length;

  const wording =
    outboxItemCount > 0
      ? {
          title: `Sign out with ${formatCount(outboxItemCount, 'unsent update')}?`,
          message:
            'Your Outbox stays on this phone, but nothing in it reaches the office until you sign in here again.',
          confirmLabel: 'Sign out anyway',
        }
      : {
          title: 'Sign out of Kosmark?',
          message: 'You will need your password and an internet connection to sign in again.',
          confirmLabel: 'Yes, sign out',
        };

  return async function confirmSignOut() {
    if (await requestConfirmation({ ...wording, isDestructive: true })) {
      await sessionManager.signOut().catch(showErrorToast);
    }
  };
}
