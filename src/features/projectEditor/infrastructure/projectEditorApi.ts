import {
  progressUpdateSchema,
  projectSchema,
  type ProgressUpdate,
  type Project,
  type StatusTransition,
} from '@kosmark/domain';
import {
  createProjectKey,
  type ApiClient,
  type ApiCollection,
  type ApiQuery,
} from '../../../shared/infrastructure';

export const PROJECT_COLLECTION: ApiCollection<Project> = {
  entity: 'project',
  url: '/projects',
  recordSchema: projectSchema,
};

export function createPendingUpdatesQuery(projectId: string): ApiQuery<ProgressUpdate[]> {
  return {
    queryKey: createProjectKey(projectId, 'updates', 'pending'),
    fetchData: api =>
      api.getAllPages('/updates', progressUpdateSchema, { projectId, state: 'submitted' }),
  };
}

/** Only the `stall` transition takes `remarks`. */
export function changeProjectStatus(
  api: ApiClient,
  projectId: string,
  transition: StatusTransition,
  body: { remarks?: string },
): Promise<Project> {
  return api.post(`/projects/${projectId}/${transition}`, projectSchema, body);
}
