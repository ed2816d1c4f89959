import type { Attachment } from '@kosmark/domain';

export function listPhotos<Item extends Pick<Attachment, 'kind'>>(update: {
  attachments: Item[];
}): Item[] {
  return update.attachments.filter(attachment => attachment.kind === 'photo');
}

/** The label that keeps a photo from passing as taken on the spot. Null for a camera photo. */
export function getSourceWarning({ source }: Pick<Attachment, 'source'>): string | null {
  if (source === 'camera') {
    return null;
  }
  return source === 'gallery' ? 'Gallery' : 'Unverified';
}
