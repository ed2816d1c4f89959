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
  const removeFiles = (): Promise<void> => removeAttachmentFiles(mediaStorage, remoteKey);

  await mediaStorage.addPendingMarker(remoteKey);
  const file = await writeAttachmentFiles(mediaStorage, remoteKey, upload).catch(
    async (error: unknown) => {
      await removeFiles();
      throw error;
    },
  );
  const creation = await createAttachment(context, upload.fields, file).catch(
    async (error: unknown) => {
      // Only a refusal proves that no row exists, since a connection can be lost after the commit.
      // Otherwise the marker stays, and `removeAbandonedUploads` decides.
      if (error instanceof ApiError) {
        await removeFiles();
      }
      throw error;
    },
  );
  await (creation.isReplay ? removeFiles() : mediaStorage.removePendingMarker(remoteKey));
  return creation;
}
