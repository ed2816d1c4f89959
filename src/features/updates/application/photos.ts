import type { Attachment, ProgressUpdate } from '@kosmark/domain';

export function listPhotos(update: Pick<ProgressUpdate, 'attachments'>): Attachment[] {
  return update.attachments.filter(attachment => attachment.kind === 'photo');
}

/** The label that keeps a photo from passing as taken on the spot. Null for a camera photo. */
export function getSourceWarning({ source }: Pick<Attachment, 'source'>): string | null {
  if (source === 'camera') {
    return null;
  }
  return source === 'gallery' ? 'Gallery' : 'Unverified';
}
