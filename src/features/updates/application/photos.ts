import type { Attachment } from '@kosmark/domain';

export function listPhotos<Item extends Pick<Attachment, 'kind'>>(update: {
  attachments: Item[];
}): Item[] {
  return update.attachments.filter(attachment => attachment.kind === 'photo');
}

/** The badge text of a photo whose time and position are unverified. Null for a camera photo. */
export function getSourceWarning({ source }: Pick<Attachment, 'source'>): string | null {
  if (source === 'camera') {
    return null;
  }
  return source === 'gallery' ? 'Gallery' : 'Unverified';
}
