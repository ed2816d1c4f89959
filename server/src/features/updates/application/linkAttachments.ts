import {
  ApiError,
  MAX_DOCUMENT_COUNT,
  MAX_PHOTO_COUNT,
  measurePosition,
  type Attachment,
} from '@kosmark/domain';
import { difference, sortBy } from 'es-toolkit';
import { createValidationError } from '../../../shared/errors/validation';
import type { AttachmentStore } from '../../attachments';
import type { Submission } from './Submission';

function canReferenceAttachment(
  { author, input, predecessors }: Submission,
  attachment: Attachment,
): boolean {
  const isOwnUpload = attachment.uploaderId === author.id && attachment.updateId === input.id;
  const inheritedIds = predecessors[0]?.attachmentIds ?? [];
  return isOwnUpload || inheritedIds.includes(attachment.id);
}

function assertAttachmentsUploaded(expectedIds: string[], attachments: Attachment[]): void {
  const missingIds = difference(
    expectedIds,
    attachments.map(attachment => attachment.id),
  );
  if (missingIds.length > 0) {
    const message = `attachmentIds ${missingIds.join(', ')} are not uploaded for this update`;
    throw new ApiError('attachment_missing', message, { attachmentIds: missingIds });
  }
}

function assertAttachmentCounts(attachments: Attachment[]): void {
  const photoCount = attachments.filter(attachment => attachment.kind === 'photo').length;
  const documentCount = attachments.length - photoCount;
  if (photoCount < 1 || photoCount > MAX_PHOTO_COUNT) {
    const cause = `must name 1 to ${MAX_PHOTO_COUNT} photos, received ${photoCount}`;
    throw createValidationError({}, 'attachmentIds', cause);
  }
  if (documentCount > MAX_DOCUMENT_COUNT) {
    const cause = `must name at most ${MAX_DOCUMENT_COUNT} documents, received ${documentCount}`;
    throw createValidationError({}, 'attachmentIds', cause);
  }
}

/**
 * Makes the submission's uploads part of its project, and measures each one's distance to the site.
 * Returns them in the order of `attachmentIds`.
 */
export async function linkAttachments(
  store: AttachmentStore,
  submission: Submission,
): Promise<Attachment[]> {
  const { input, project } = submission;
  const storedAttachments = await store.lockAttachments(input.attachmentIds);
  const attachments = sortBy(
    storedAttachments.filter(attachment => canReferenceAttachment(submission, attachment)),
    [attachment => input.attachmentIds.indexOf(attachment.id)],
  );
  assertAttachmentsUploaded(input.attachmentIds, attachments);
  assertAttachmentCounts(attachments);

  const linkedAttachments: Attachment[] = [];
  for (const attachment of attachments) {
    const link = { projectId: project.id, ...measurePosition(attachment, project) };
    await store.linkAttachment(attachment.id, link);
    linkedAttachments.push({ ...attachment, ...link });
  }
  return linkedAttachments;
}
