import {
  attachmentSchema,
  MIME_BY_ATTACHMENT_KIND,
  progressUpdateSchema,
  type Attachment,
} from '@kosmark/domain';
import { mapValues, omitBy, pick } from 'es-toolkit/object';
import { isNull } from 'es-toolkit/predicate';
import { ConnectionError, type ApiClient } from '../../../shared/infrastructure';
import type { OutboxAttachment, OutboxRecord } from '../application/outboxRecord';

interface AttachmentUpload {
  updateId: string;
  attachment: OutboxAttachment;
  path: string;
  onProgress: (sentBytes: number) => void;
}

export function uploadAttachment(
  api: ApiClient,
  { updateId, attachment, path, onProgress }: AttachmentUpload,
): Promise<Attachment> {
  const fields = {
    updateId,
    ...pick(attachment, ['id', 'kind', 'fileName', 'sha256', 'source', 'capturedAt']),
    ...attachment.position,
  };
  return api.uploadFile('/attachments', attachmentSchema, {
    path,
    mime: MIME_BY_ATTACHMENT_KIND[attachment.kind],
    fields: mapValues(omitBy(fields, isNull), String),
    onProgress,
  });
}

/** Resolves only on a response that is the stored update of `record`. */
export async function submitUpdate(api: ApiClient, record: OutboxRecord): Promise<void> {
  const { id } = await api.post('/updates', progressUpdateSchema, {
    id: record.updateId,
    projectId: record.projectId,
    physicalPct: record.physicalPct,
    remarks: record.remarks,
    capturedAt: record.capturedAt,
    ...record.position,
    replacesUpdateId: record.replacesUpdateId,
    attachmentIds: record.attachments.map(attachment => attachment.id),
  });
  if (id !== record.updateId) {
    throw new ConnectionError(`Expected update ${record.updateId} in the response, received ${id}`);
  }
}
