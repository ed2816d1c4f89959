import type { Attachment, DuplicatePhoto } from '@kosmark/domain';
import type { AttachmentStore } from '../../attachments';

/** `ownUpdateIds` names the update and its returned predecessors, whose photos do not count. */
export async function findDuplicatePhotos(
  store: AttachmentStore,
  attachments: Attachment[],
  ownUpdateIds: string[],
): Promise<DuplicatePhoto[]> {
  const photos = attachments.filter(attachment => attachment.kind === 'photo');
  // Without the lock, concurrent updates of two projects would each miss the other's copy.
  await store.lockDigests(photos.map(photo => photo.sha256));

  const duplicatePhotos: DuplicatePhoto[] = [];
  for (const photo of photos) {
    const original = await store.findFirstUse(photo.sha256, ownUpdateIds);
    if (original) {
      duplicatePhotos.push({ attachmentId: photo.id, original });
    }
  }
  return duplicatePhotos;
}
