import { attachmentSchema, MIME_BY_ATTACHMENT_KIND, type Attachment } from '@kosmark/domain';
import {
  createProjectKey,
  type ApiClient,
  type ApiQuery,
  type OfflineCaches,
} from '../../../shared/infrastructure';

interface DocumentFile {
  id: string;
  projectId: string;
  fileName: string;
  sha256: string;
  path: string;
}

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

export function uploadDocument(
  api: ApiClient,
  { path, ...fields }: DocumentFile,
  onProgress: (sentBytes: number) => void,
): Promise<Attachment> {
  return api.uploadFile('/attachments', attachmentSchema, {
    path,
    mime: MIME_BY_ATTACHMENT_KIND.document,
    fields: { ...fields, kind: 'document' },
    onProgress,
  });
}

export function removeDocument(api: ApiClient, remoteKey: string): Promise<void> {
  return api.sendCommand('DELETE', `/attachments/${remoteKey}`);
}
