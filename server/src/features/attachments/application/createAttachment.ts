import {
  ApiError,
  canContributeToProject,
  MIME_BY_ATTACHMENT_KIND,
  type Attachment,
  type AttachmentFields,
  type AttachmentKind,
} from '@kosmark/domain';
import { omit, pick } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { Caller, RequestContext } from '../../../Context';
import { assertPermitted } from '../../../shared/errors/assertions';
import { claimRecordId, type Creation } from '../../../shared/idempotency/claimRecordId';
import type { Transaction } from '../../../Stores';
import { recordAudit } from '../../audit';
import {
  assertProjectOpen,
  incrementProjectVersion,
  lockReadableProject,
  publishProjectEvent,
} from '../../projects';
import type { StoredFile } from './attachmentFiles';
import type { NewAttachment } from './AttachmentStore';

const DEFAULT_FILE_NAMES: Record<AttachmentKind, string> = {
  photo: 'photo.jpg',
  document: 'document.pdf',
};

function buildAttachment(
  { actor, now }: Caller,
  fields: AttachmentFields,
  file: StoredFile,
): NewAttachment {
  const source = fields.kind === 'photo' ? fields.source : undefined;
  // Only a camera photo keeps a time and position, so no other file counts as on-site evidence.
  const capture = source === 'camera' ? fields : undefined;
  return {
    ...file,
    id: fields.id ?? randomUUID(),
    updateId: fields.updateId ?? null,
    projectId: fields.projectId ?? null,
    kind: fields.kind,
    fileName: fields.fileName ?? DEFAULT_FILE_NAMES[fields.kind],
    mime: MIME_BY_ATTACHMENT_KIND[fields.kind],
    uploaderId: actor.id,
    source: source ?? null,
    capturedAt: capture?.capturedAt ?? null,
    lat: capture?.lat ?? null,
    lng: capture?.lng ?? null,
    accuracyM: capture?.accuracyM ?? null,
    distanceM: null,
    isMockLocation: capture?.isMockLocation ?? false,
    createdAt: now,
    deletedAt: null,
  };
}

async function addProjectDocument(
  transaction: Transaction,
  caller: Caller,
  projectId: string,
  document: NewAttachment,
): Promise<void> {
  const { actor } = caller;
  const project = await lockReadableProject(transaction, actor, projectId);
  assertPermitted(canContributeToProject(actor, project), actor, 'add a project document');
  assertProjectOpen(project);

  await transaction.attachments.insertAttachment(document);
  await incrementProjectVersion(transaction, project);
  await recordAudit(transaction, caller, {
    action: 'create',
    entity: 'attachment',
    entityId: document.id,
    entityLabel: document.fileName,
    projectId,
    newValues: pick(document, ['fileName', 'sizeBytes']),
  });
  publishProjectEvent(transaction, project, 'attachment', document.id);
}

/** The upload stays private until its update is submitted, which audits it and publishes its event. */
async function addUpdateAttachment(
  transaction: Transaction,
  attachment: NewAttachment,
): Promise<void> {
  const { updateId } = attachment;
  if (updateId && (await transaction.updates.findUpdate(updateId))) {
    const message = `updateId ${updateId} names a submitted update, which accepts no more files`;
    throw new ApiError('id_conflict', message);
  }
  await transaction.attachments.insertAttachment(attachment);
}

export function createAttachment(
  context: RequestContext,
  fields: AttachmentFields,
  file: StoredFile,
): Promise<Creation<Attachment>> {
  const { actor } = context;
  const attachment = buildAttachment(context, fields, file);
  const content = omit(attachment, ['remoteKey', 'createdAt']);

  return context.runInTransaction(async transaction => {
    const { isReplay } = await claimRecordId(transaction.idempotency, actor, 'attachment', content);
    const [storedAttachment] = isReplay
      ? await transaction.attachments.listAttachmentsByIds([attachment.id])
      : [];
    if (storedAttachment) {
      return { record: storedAttachment, isReplay: true };
    }
    if (attachment.projectId) {
      await addProjectDocument(transaction, context, attachment.projectId, attachment);
    } else {
      await addUpdateAttachment(transaction, attachment);
    }
    return { record: { ...attachment, uploaderName: actor.name }, isReplay: false };
  });
}
