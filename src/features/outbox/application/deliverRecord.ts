import { hasErrorCode } from '@kosmark/domain';
import { noop } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import type { ApiClient } from '../../../shared/infrastructure';
import { submitUpdate, uploadAttachment } from '../infrastructure/outboxApi';
import type { Outbox } from './Outbox';
import {
  SERVER_REJECTIONS,
  type OutboxAttachment,
  type OutboxRecord,
  type Rejection,
} from './outboxRecord';

export interface UploadProgress {
  /** Starts at 1. */
  fileNumber: number;
  sentBytes: number;
  totalBytes: number;
}

interface Delivery {
  api: ApiClient;
  outbox: Outbox;
  record: OutboxRecord;
  onProgress: (progress: UploadProgress) => void;
}

class LocalFileMissingError extends Error {
  name = 'LocalFileMissingError';
}

function sumFileSizes(attachments: OutboxAttachment[]): number {
  return sumBy(attachments, ({ sizeBytes }) => sizeBytes);
}

async function sendFilesAndUpdate(
  { api, outbox, record, onProgress }: Delivery,
  shouldUpload: (attachment: OutboxAttachment) => boolean,
): Promise<void> {
  const { attachments, updateId } = record;
  const totalBytes = sumFileSizes(attachments);

  for (const attachment of attachments.filter(shouldUpload)) {
    const index = attachments.indexOf(attachment);
    const precedingBytes = sumFileSizes(attachments.slice(0, index));
    const reportProgress = (fileBytes: number): void =>
      onProgress({ fileNumber: index + 1, sentBytes: precedingBytes + fileBytes, totalBytes });
    reportProgress(0);

    const path = await outbox.files.findIntactPath(attachment);
    if (!path) {
      throw new LocalFileMissingError(`Attachment ${attachment.id} has no intact local file`);
    }
    const upload = { updateId, attachment, path, onProgress: reportProgress };
    const { remoteKey } = await uploadAttachment(api, upload);
    // The delivery continues on a full disk. Without this checkpoint, a retry replays the upload.
    await outbox.markUploaded(record.id, attachment.id, remoteKey).catch(noop);
  }

  onProgress({ fileNumber: attachments.length, sentBytes: totalBytes, totalBytes });
  await submitUpdate(api, record);
}

/** One attempt. Resolves when the server has confirmed that it stores the update. */
export async function deliverRecord(delivery: Delivery): Promise<void> {
  try {
    await sendFilesAndUpdate(delivery, ({ uploaded }) => !uploaded);
  } catch (error) {
    if (!hasErrorCode(error, 'attachment_missing')) {
      throw error;
    }
    // The server removes uploads whose update has not arrived within 30 days.
    const missingIds = error.details.attachmentIds ?? [];
    await sendFilesAndUpdate(delivery, ({ id }) => missingIds.includes(id));
  }
}

/** Classifies an error of `deliverRecord`. Null means that another attempt can succeed. */
export function findRejection(error: unknown): Rejection | null {
  if (error instanceof LocalFileMissingError) {
    return 'local_file_missing';
  }
  if (hasErrorCode(error, 'validation_failed') && error.details.field === 'replacesUpdateId') {
    return 'already_replaced';
  }
  return SERVER_REJECTIONS.find(code => hasErrorCode(error, code)) ?? null;
}
