import {
  canContributeToProject,
  type CreateCommentInput,
  type UpdateComment,
} from '@kosmark/domain';
import { compact, omit } from 'es-toolkit';
import type { Caller, RequestContext } from '../../../Context';
import { assertPermitted } from '../../../shared/errors/assertions';
import type { Creation } from '../../../shared/idempotency/claimRecordId';
import { createRecordOnce } from '../../../shared/idempotency/createRecordOnce';
import type { Transaction } from '../../../Stores';
import { recordAudit } from '../../audit';
import { notifyProjectReaders } from '../../notifications';
import { assertProjectOpen, incrementProjectVersion, publishProjectEvent } from '../../projects';
import { formatUpdateLabel, lockReadableUpdate } from '../../updates';

async function addComment(
  transaction: Transaction,
  caller: Caller,
  input: CreateCommentInput,
): Promise<void> {
  const { actor, now } = caller;
  const { project, update } = await lockReadableUpdate(transaction, actor, input.updateId);
  assertPermitted(canContributeToProject(actor, project), actor, 'comment on an update');
  assertProjectOpen(project);

  await transaction.comments.insertComment({
    ...input,
    projectId: project.id,
    authorId: actor.id,
    createdAt: now,
  });
  await transaction.updates.saveUpdateChanges(update.id, { commentCount: update.commentCount + 1 });
  await incrementProjectVersion(transaction, project);
  await recordAudit(transaction, caller, {
    action: 'create',
    entity: 'comment',
    entityId: input.id,
    entityLabel: formatUpdateLabel(update),
    projectId: project.id,
    newValues: omit(input, ['id']),
  });
  publishProjectEvent(transaction, project, 'comment', input.id);
  publishProjectEvent(transaction, project, 'update', update.id);

  const commenterIds = await transaction.comments.listAuthorIds(update.id);
  const recipients = {
    userIds: compact([
      ...project.assignedOfficerIds,
      ...commenterIds,
      update.authorId,
      update.reviewerId,
    ]),
    // Until the decision, any office user may become the update's reviewer.
    shouldIncludeOffice: update.state === 'submitted',
  };
  await notifyProjectReaders(transaction, caller, project, recipients, {
    kind: 'comment_added',
    updateId: update.id,
    excerpt: input.text,
  });
}

export function createComment(
  context: RequestContext,
  input: CreateCommentInput,
): Promise<Creation<UpdateComment>> {
  return createRecordOnce(context, 'comment', input, {
    addRecord: transaction => addComment(transaction, context, input),
    findRecord: transaction => transaction.comments.findComment(input.id),
  });
}
