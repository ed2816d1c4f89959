import { progressHistorySchema, type ProgressHistory } from '@kosmark/domain';
import {
  createProjectKey,
  type ApiQuery,
  type OfflineCaches,
} from '../../../shared/infrastructure';

export function createProgressHistoryQuery(projectId: string): ApiQuery<ProgressHistory> {
  return {
    queryKey: createProjectKey(projectId, 'history'),
    fetchData: api => api.get(`/projects/${projectId}/progress-history`, progressHistorySchema),
  };
}

export async function prefetchProgressHistory(
  { queryStore }: OfflineCaches,
  projectId: string,
): Promise<void> {
  await queryStore.prefetchData(createProgressHistoryQuery(projectId));
}
