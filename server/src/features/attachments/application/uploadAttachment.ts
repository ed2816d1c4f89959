import { ApiError, canWrite, type Attachment } from '@kosmark/domain';
import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../../../Context';
import { assertPermitted } from '../../../shared/errors/assertions';
import type { Creation } from '../../../shared/idempotency/claimRecordId';
import { removeAttachmentFiles, writeAttachmentFiles, type Upload } from './attachmentFiles';
import { createAttachment } from './createAttachment';

/** The files are flushed before their row commits, so an acknowledged upload survives a crash. */
export async function uploadAttachment(
  context: RequestContext,
  upload: Upload,
): Promise<Creation<Attachment>> {
  const { actor, mediaStorage } = context;
  assertPermitted(canWrite(actor), actor, 'upload a file');

  const remoteKey = randomUUID();
  await mediaStorage.addPendingMarker(remoteKey);
  try {
    const file = await writeAttachmentFiles(mediaStorage, remoteKey, upload);
    const creation = await createAttachment(context, upload.fields, file);
    if (creation.isReplay) {
      await removeAttachmentFiles(mediaStorage, remoteKey);
    } else {
      await mediaStorage.removePendingMarker(remoteKey);
    }
    return creation;
  } catch (error) {
    // After any other error, such as a connection lost during the commit, the row may exist.
    // The marker then stays for `removeAbandonedUploads`.
    if (error instanceof ApiError) {
      await removeAttachmentFiles(mediaStorage, remoteKey);
    }
    throw error;
  }
}
