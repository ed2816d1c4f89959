import {
  canAddUpdate,
  getEffectiveTimestamp,
  getEvidenceFlags,
  measurePosition,
  type Attachment,
  type DuplicatePhoto,
  type ProgressUpdate,
  type SubmitUpdateInput,
  type Timestamp,
} from '@kosmark/domain';
import { pick } from 'es-toolkit';
import type { Caller, RequestContext } from '../../../Context';
import { assertPermitted } from '../../../shared/errors/assertions';
import type { Creation } from '../../../shared/idempotency/claimRecordId';
import { createRecordOnce } from '../../../shared/idempotency/createRecordOnce';
import type { Transaction } from '../../../Stores';
import { recordAudit } from '../../audit';
import { notifyProjectReaders } from '../../notifications';
import {
  assertProjectOpen,
  lockReadableProject,
  publishProjectEvent,
  saveProjectChanges,
} from '../../projects';
import { findDuplicatePhotos } from './findDuplicatePhotos';
import { linkAttachments, type Submission } from './linkAttachments';
import { listPredecessors } from './listPredecessors';
import { presentUpdate } from './presentUpdates';
import { formatUpdateLabel } from './updateAccess';
import type { NewUpdate } from './UpdateStore';

function buildNewUpdate(
  { author, input, project }: Submission,
  attachments: Attachment[],
  duplicatePhotos: DuplicatePhoto[],
  receivedAt: Timestamp,
): NewUpdate {
  const { isMockLocation, ...fields } = input;
  const position = measurePosition(input, project);
  const evidence = {
    capturedAt: input.capturedAt,
    receivedAt,
    position: { ...position, isMockLocation },
    cameraPhotoPositions: attachments.filter(attachment => attachment.source === 'camera'),
    hasDuplicatePhoto: duplicatePhotos.length > 0,
  };
  return {
    ...fields,
    ...position,
    authorId: author.id,
    receivedAt,
    effectiveAt: getEffectiveTimestamp(evidence),
    evidenceFlags: getEvidenceFlags(evidence, project),
    duplicatePhotos,
    state: 'submitted',
    previousPhysicalPct: null,
    returnReason: null,
    reviewerId: null,
    reviewedAt: null,
    replacedByUpdateId: null,
    commentCount: 0,
    isImported: false,
  };
}

async function saveSubmission(
  transaction: Transaction,
  submission: Submission,
  now: Timestamp,
): Promise<NewUpdate> {
  const { input, project, predecessors } = submission;
  const attachments = await linkAttachments(transaction.attachments, submission);
  const duplicatePhotos = await findDuplicatePhotos(
    transaction.attachments,
    attachments,
    [input, ...predecessors].map(update => update.id),
  );
  const update = buildNewUpdate(submission, attachments, duplicatePhotos, now);
  await transaction.updates.insertUpdate(update);
  publishProjectEvent(transaction, project, 'update', update.id);

  for (const document of attachments.filter(attachment => attachment.kind === 'document')) {
    publishProjectEvent(transaction, project, 'attachment', document.id);
  }
  if (input.replacesUpdateId) {
    await transaction.updates.saveUpdateChanges(input.replacesUpdateId, {
      replacedByUpdateId: update.id,
    });
    publishProjectEvent(transaction, project, 'update', input.replacesUpdateId);
  }
  return update;
}

async function addUpdate(
  transaction: Transaction,
  caller: Caller,
  input: SubmitUpdateInput,
): Promise<void> {
  const { actor, now } = caller;
  const project = await lockReadableProject(transaction, actor, input.projectId);
  assertPermitted(canAddUpdate(actor, project), actor, `add an update to project ${project.id}`);
  assertProjectOpen(project);

  const predecessors = await listPredecessors(transaction.updates, actor, input);
  const submission = { author: actor, input, project, predecessors };
  const update = await saveSubmission(transaction, submission, now);
  const isNewest = project.lastProgressAt === null || update.effectiveAt > project.lastProgressAt;
  await saveProjectChanges(transaction, project, {
    pendingUpdateCount: project.pendingUpdateCount + 1,
    lastProgressAt: isNewest ? update.effectiveAt : project.lastProgressAt,
    updatedAt: now,
  });
  await recordAudit(transaction, caller, {
    action: 'create',
    entity: 'update',
    entityId: update.id,
    entityLabel: formatUpdateLabel(update),
    projectId: project.id,
    newValues: pick(update, [
      'physicalPct',
      'remarks',
      'capturedAt',
      'distanceM',
      'evidenceFlags',
      'attachmentIds',
    ]),
  });
  await notifyProjectReaders(
    transaction,
    caller,
    project,
    { userIds: [], shouldIncludeOffice: true },
    { kind: 'update_submitted', updateId: update.id, excerpt: update.remarks },
  );
}

export async function submitUpdate(
  context: RequestContext,
  input: SubmitUpdateInput,
): Promise<Creation<ProgressUpdate>> {
  const { record, isReplay } = await createRecordOnce(context, 'update', input, {
    addRecord: transaction => addUpdate(transaction, context, input),
    findRecord: transaction => transaction.updates.findUpdate(input.id),
  });
  return { record: await presentUpdate(context.stores, context.actor, record), isReplay };
}
