import { progressUpdateSchema, type ProgressUpdate } from '@kosmark/domain';
import {
  createDivisionKey,
  createProjectKey,
  type ApiClient,
  type ApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure';
import type { StackParams } from '../../../shared/navigation';

export type QueueFilter = NonNullable<StackParams['ReviewUpdate']['queueFilter']>;

/** The server lists submitted updates oldest first. */
export function createQueueQuery(filter: QueueFilter): PagedApiQuery<ProgressUpdate> {
  return {
    queryKey: createDivisionKey('review-queue', filter),
    fetchPage: (api, cursor) =>
      api.getPage('/updates', progressUpdateSchema, { ...filter, state: 'submitted', cursor }),
  };
}

/** Fetches two, because the newest can be the update on screen once someone has approved it. */
export function createLatestApprovalsQuery(projectId: string): ApiQuery<ProgressUpdate[]> {
  return {
    queryKey: createProjectKey(projectId, 'updates', 'latest-approvals'),
    fetchData: async api => {
      const params = { projectId, state: 'approved', limit: 2 };
      const { items } = await api.getPage('/updates', progressUpdateSchema, params);
      return items;
    },
  };
}

export function approveUpdate(
  api: ApiClient,
  updateId: string,
  body: { overrideLowerPct: boolean },
): Promise<ProgressUpdate> {
  return api.post(`/updates/${updateId}/approve`, progressUpdateSchema, body);
}

export function returnUpdate(
  api: ApiClient,
  updateId: string,
  body: { returnReason: string },
): Promise<ProgressUpdate> {
  return api.post(`/updates/${updateId}/return`, progressUpdateSchema, body);
}
