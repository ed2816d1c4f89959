import type { ProgressUpdate } from '@kosmark/domain';
import { useApiQuery, usePagedApiQuery } from '../../../shared/hooks';
import { createTimelineQuery, createUpdateQuery } from '../infrastructure/updatesApi';

interface UpdateState {
  update: ProgressUpdate | undefined;
  hasFailed: boolean;
  refetchUpdate: () => Promise<unknown>;
}

/** Prefers the timeline's copy, which is kept current for offline use. Older updates are fetched singly. */
export function useUpdate(projectId: string, updateId: string): UpdateState {
  const timeline = usePagedApiQuery(createTimelineQuery(projectId));
  const query = useApiQuery(createUpdateQuery(projectId, updateId));
  return {
    update: timeline.items.find(update => update.id === updateId) ?? query.data,
    hasFailed: query.status === 'error' && timeline.status !== 'loading',
    refetchUpdate: query.refetchData,
  };
}
