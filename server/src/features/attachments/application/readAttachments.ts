import type { Actor, Attachment, AttachmentVariant, Page, PageQuery } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import { createNotFoundError } from '../../../shared/errors/assertions';
import { createValidationError } from '../../../shared/errors/validation';
import { readPage } from '../../../shared/pagination';
import type { Stores } from '../../../Stores';
import { getReadableProject, isProjectReadable } from '../../projects';
import { getThumbnailKey } from './attachmentFiles';
import type { StoredAttachment } from './AttachmentStore';

export interface AttachmentFile extends Pick<Attachment, 'fileName' | 'mime'> {
  filePath: string;
}

async function isAttachmentReadable(
  stores: Stores,
  actor: Actor,
  { projectId, uploaderId, deletedAt }: StoredAttachment,
): Promise<boolean> {
  if (deletedAt) {
    return false;
  }
  return projectId ? isProjectReadable(stores, actor, projectId) : uploaderId === actor.id;
}

export async function getAttachmentFile(
  { stores, actor, mediaStorage }: RequestContext,
  remoteKey: string,
  variant: AttachmentVariant | undefined,
): Promise<AttachmentFile> {
  const attachment = await stores.attachments.findAttachmentByKey(remoteKey);
  if (!attachment || !(await isAttachmentReadable(stores, actor, attachment))) {
    throw createNotFoundError('attachment', remoteKey);
  }
  const isThumbnail = variant === 'thumbnail';
  if (isThumbnail && attachment.kind !== 'photo') {
    throw createValidationError({ variant }, 'variant', 'only a photo has a thumbnail');
  }
  return {
    fileName: attachment.fileName,
    mime: attachment.mime,
    filePath: mediaStorage.getFilePath(isThumbnail ? getThumbnailKey(remoteKey) : remoteKey),
  };
}

export async function listDocuments(
  { stores, actor }: RequestContext,
  projectId: string,
  query: PageQuery,
): Promise<Page<Attachment>> {
  await getReadableProject(stores, actor, projectId);
  return readPage(query, 'createdAt', range => stores.attachments.listDocuments(projectId, range));
}
