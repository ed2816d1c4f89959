import { ApiError, canWrite, type Attachment } from '@kosmark/domain';
import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../../../Context';
import { assertPermitted } from '../../../shared/errors/assertions';
import type { Creation } from '../../../shared/idempotency/claimRecordId';
import {
  removeAttachmentFiles,
  writeAttachmentFiles,
  type StoredFile,
  type Upload,
} from './attachmentFiles';
import { createAttachment } from './createAttachment';

async function storeFiles({ mediaStorage }: RequestContext, upload: Upload): Promise<StoredFile> {
  const remoteKey = randomUUID();
  await mediaStorage.addPendingMarker(remoteKey);
  try {
    return await writeAttachmentFiles(mediaStorage, remoteKey, upload);
  } catch (error) {
    await removeAttachmentFiles(mediaStorage, remoteKey);
    throw error;
  }
}

/** The files are flushed before their row commits, so an acknowledged upload survives a crash. */
export async function uploadAttachment(
  context: RequestContext,
  upload: Upload,
): Promise<Creation<Attachment>> {
  const { actor, mediaStorage } = context;
  assertPermitted(canWrite(actor), actor, 'upload a file');

  const file = await storeFiles(context, upload);
  try {
    const creation = await createAttachment(context, upload.fields, file);
    if (creation.isReplay) {
      await removeAttachmentFiles(mediaStorage, file.remoteKey);
    } else {
      await mediaStorage.removePendingMarker(file.remoteKey);
    }
    return creation;
  } catch (error) {
    // Only an `ApiError` proves that no row exists, since a connection can be lost after the commit.
    // Otherwise the marker stays for `removeAbandonedUploads`.
    if (error instanceof ApiError) {
      await removeAttachmentFiles(mediaStorage, file.remoteKey);
    }
    throw error;
  }
}
