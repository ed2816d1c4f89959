import { useStore } from 'zustand';
import { useService, type ListState } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { formatCount, useConfirmation, useToast } from '../../../shared/ui';
import { Outbox } from '../application/Outbox';
import type { OutboxItem } from '../application/outboxItem';
import type { UnreadableRow } from '../application/outboxRecord';
import { OutboxSender } from '../application/OutboxSender';
import { useOutboxItems, useUnsentCount } from './useOutboxItems';

export const STORAGE_FAILURE_MESSAGE =
  'Could not save on this phone. Free some storage space and try again.';

export interface OutboxActions {
  retryItem: (item: OutboxItem) => Promise<void>;
  moveToDrafts: (item: OutboxItem) => Promise<void>;
  continueDraft: (item: OutboxItem) => void;
  deleteDraft: (item: OutboxItem) => Promise<void>;
}

interface OutboxViewModel {
  subtitle: string;
  list: ListState<OutboxItem | UnreadableRow>;
  actions: OutboxActions;
  openProjects: () => void;
}

function formatSubtitle(unsentCount: number, draftCount: number): string {
  if (unsentCount > 0) {
    return `${unsentCount} to send · saved on this phone`;
  }
  return draftCount > 0
    ? `${formatCount(draftCount, 'draft')} saved on this phone`
    : 'Nothing to send';
}

export function useOutboxScreen(): OutboxViewModel {
  const navigation = useAppNavigation();
  const outbox = useService(Outbox);
  const sender = useService(OutboxSender);
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { status, unreadableRows } = useStore(outbox.store);
  const items = useOutboxItems();
  const unsentCount = useUnsentCount();
  const showFailure = (): void => showToast(STORAGE_FAILURE_MESSAGE, 'error');

  async function deleteDraft({ id, projectCode }: OutboxItem): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete the draft for ${projectCode}?`,
      message: 'Its remarks, photos and documents will be removed from this phone.',
      confirmLabel: 'Delete draft',
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.deleteDraft(id).then(() => showToast('Draft deleted'), showFailure);
    }
  }

  // The cards show the uploads, so the refresh indicator waits only for the rows.
  function refetchData(): Promise<void> {
    void sender.drainOutbox();
    return outbox.loadRecords();
  }

  return {
    subtitle:
      status === 'ready'
        ? formatSubtitle(unsentCount + unreadableRows.length, items.length - unsentCount)
        : 'Updates saved on this phone',
    list: { status, items: [...items, ...unreadableRows], refetchData },
    actions: {
      retryItem: ({ id }) => sender.retryRecord(id).catch(showFailure),
      moveToDrafts: ({ id }) =>
        outbox.moveToDrafts(id).then(() => showToast('Moved to drafts'), showFailure),
      continueDraft: ({ id, projectId }) =>
        navigation.navigate('UpdateForm', { projectId, draftId: id }),
      deleteDraft,
    },
    openProjects: () => navigation.navigate('Tabs', { screen: 'Projects' }),
  };
}
