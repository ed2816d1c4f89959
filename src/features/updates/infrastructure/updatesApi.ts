import { progressUpdateSchema, type ProgressUpdate } from '@kosmark/domain';
import {
  createProjectKey,
  type ApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure';

/** The first page is also what an assigned officer has offline. */
const TIMELINE_PAGE_SIZE = 20;

export function createTimelineQuery(projectId: string): PagedApiQuery<ProgressUpdate> {
  return {
    queryKey: createProjectKey(projectId, 'updates', 'timeline'),
    fetchPage: (api, cursor) =>
      api.getPage('/updates', progressUpdateSchema, {
        projectId,
        cursor,
        limit: TIMELINE_PAGE_SIZE,
      }),
  };
}

export function createUpdateQuery(projectId: string, updateId: string): ApiQuery<ProgressUpdate> {
  return {
    queryKey: createProjectKey(projectId, 'updates', updateId),
    fetchData: api => api.get(`/updates/${updateId}`, progressUpdateSchema),
  };
}
