import {
  canAddUpdate,
  type Attachment,
  type ProgressUpdate,
  type SubmitUpdateInput,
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
import { buildNewUpdate } from './buildNewUpdate';
import { findDuplicatePhotos } from './findDuplicatePhotos';
import { formatUpdateLabel } from './formatUpdateLabel';
import { linkAttachments } from './linkAttachments';
import { listPredecessors } from './listPredecessors';
import { presentUpdate } from './presentUpdates';
import type { Submission } from './Submission';

const AUDITED_FIELDS = [
  'physicalPct',
  'remarks',
  'capturedAt',
  'distanceM',
  'evidenceFlags',
  'attachmentIds',
] as const;

function publishSubmissionEvents(
  transaction: Transaction,
  { input, project }: Submission,
  attachments: Attachment[],
): void {
  publishProjectEvent(transaction, project, 'update', input.id);
  for (const document of attachments.filter(attachment => attachment.kind === 'document')) {
    publishProjectEvent(transaction, project, 'attachment', document.id);
  }
  if (input.replacesUpdateId) {
    publishProjectEvent(transaction, project, 'update', input.replacesUpdateId);
  }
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
  const submission = { author: actor, input, project, predecessors, receivedAt: now };
  const attachments = await linkAttachments(transaction.attachments, submission);
  const duplicates = await findDuplicatePhotos(transaction.attachments, submission, attachments);
  const update = buildNewUpdate(submission, attachments, duplicates);

  await transaction.updates.insertUpdate(update);
  if (input.replacesUpdateId) {
    await transaction.updates.saveUpdateChanges(input.replacesUpdateId, {
      replacedByUpdateId: update.id,
    });
  }
  publishSubmissionEvents(transaction, submission, attachments);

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
    newValues: pick(update, AUDITED_FIELDS),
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
