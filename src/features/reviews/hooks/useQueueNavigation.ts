import type { ProgressUpdate } from '@kosmark/domain';
import { useCurrentUser, usePagedApiQuery } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { findNextUpdate } from '../application/findNextUpdate';
import { createQueueQuery, type QueueFilter } from '../infrastructure/reviewsApi';

export interface QueueNavigation {
  /** `1 of 6`, or `1 of 50+` while more pages exist. Null for an update outside the loaded queue. */
  positionText: string | null;
  hasNextUpdate: boolean;
  /** Leaves the screen when no update is left. */
  openNextUpdate: () => void;
}

export function useQueueNavigation(
  update: ProgressUpdate,
  queueFilter: QueueFilter,
): QueueNavigation {
  const navigation = useAppNavigation();
  const { items, nextPage } = usePagedApiQuery(createQueueQuery(queueFilter));
  const nextUpdate = findNextUpdate(items, update, useCurrentUser());
  const index = items.findIndex(({ id }) => id === update.id);

  function openNextUpdate(): void {
    // A slow decision can complete after the reviewer has moved to another screen.
    if (!navigation.isFocused()) {
      return;
    }
    if (nextUpdate) {
      const { projectId, id: updateId } = nextUpdate;
      navigation.replace('ReviewUpdate', { projectId, updateId, queueFilter });
    } else {
      navigation.goBack();
    }
  }

  return {
    positionText: index < 0 ? null : `${index + 1} of ${items.length}${nextPage ? '+' : ''}`,
    hasNextUpdate: nextUpdate !== undefined,
    openNextUpdate,
  };
}
