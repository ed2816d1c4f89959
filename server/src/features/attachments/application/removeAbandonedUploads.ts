import { DAY_MS } from '@kosmark/domain';
import type { ServerContext } from '../../../Context';
import { removeAttachmentFiles } from './attachmentFiles';

const RETENTION_MS = 30 * DAY_MS;

type CleanupContext = Pick<
  ServerContext,
  'stores' | 'runInTransaction' | 'mediaStorage' | 'getTime'
>;

async function removeUnlinkedAttachments(
  { runInTransaction, mediaStorage }: CleanupContext,
  cutoffMs: number,
): Promise<void> {
  const deletedAttachments = await runInTransaction(async transaction => {
    const cutoff = new Date(cutoffMs).toISOString();
    const attachments = await transaction.attachments.deleteUnlinkedAttachments(cutoff);
    // An update that arrives later uploads its files again under the same ids.
    await transaction.idempotency.releaseIds(attachments.map(attachment => attachment.id));
    return attachments;
  });
  for (const { remoteKey } of deletedAttachments) {
    await removeAttachmentFiles(mediaStorage, remoteKey);
  }
}

// Only files with a pending marker are candidates, so a server that is started on an empty or
// wrong database cannot erase the media directory.
async function removeOrphanedFiles(
  { stores, mediaStorage }: CleanupContext,
  cutoffMs: number,
): Promise<void> {
  for (const remoteKey of await mediaStorage.listPendingKeys(cutoffMs)) {
    if (await stores.attachments.findAttachmentByKey(remoteKey)) {
      await mediaStorage.removePendingMarker(remoteKey);
    } else {
      await removeAttachmentFiles(mediaStorage, remoteKey);
    }
  }
}

/**
 * Removes, after 30 days, the uploads whose update never arrived and the files that a crash left
 * without a row. Several instances may run it at once.
 */
export async function removeAbandonedUploads(context: CleanupContext): Promise<void> {
  const cutoffMs = context.getTime() - RETENTION_MS;
  await removeUnlinkedAttachments(context, cutoffMs);
  await removeOrphanedFiles(context, cutoffMs);
}
