import { attachmentSchema, type Attachment } from '@kosmark/domain';
import {
  createProjectKey,
  type ApiQuery,
  type OfflineCaches,
} from '../../../shared/infrastructure';

/** The PDFs of the project and of its updates, newest first. */
export function createDocumentsQuery(projectId: string): ApiQuery<Attachment[]> {
  return {
    queryKey: createProjectKey(projectId, 'documents'),
    fetchData: api => api.getAllPages(`/projects/${projectId}/documents`, attachmentSchema),
  };
}

export async function prefetchDocuments(
  { queryStore }: OfflineCaches,
  projectId: string,
): Promise<void> {
  await queryStore.prefetchData(createDocumentsQuery(projectId));
}
