import type { Attachment, DuplicatePhoto } from '@kosmark/domain';
import type { AttachmentStore } from '../../attachments';
import type { Submission } from './Submission';

/** A photo of the submission's own predecessors is not a duplicate. */
export async function findDuplicatePhotos(
  store: AttachmentStore,
  { input, predecessors }: Submission,
  attachments: Attachment[],
): Promise<DuplicatePhoto[]> {
  const photos = attachments.filter(attachment => attachment.kind === 'photo');
  // Without the lock, concurrent updates of two projects would each miss the other's copy.
  await store.lockDigests(photos.map(photo => photo.sha256));

  const excludedUpdateIds = [input.id, ...predecessors.map(update => update.id)];
  const duplicatePhotos: DuplicatePhoto[] = [];
  for (const photo of photos) {
    const original = await store.findFirstUse(photo.sha256, excludedUpdateIds);
    if (original) {
      duplicatePhotos.push({ attachmentId: photo.id, original });
    }
  }
  return duplicatePhotos;
}
