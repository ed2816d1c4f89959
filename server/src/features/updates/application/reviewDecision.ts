import { ApiError, canReviewUpdate, type Actor, type Timestamp } from '@kosmark/domain';
import type { Caller } from '../../../Context';
import { assertPermitted } from '../../../shared/errors/assertions';
import type { Transaction } from '../../../Stores';
import { markReviewRequestsRead, notifyProjectReaders } from '../../notifications';
import { publishProjectEvent } from '../../projects';
import type { LockedUpdate } from './updateAccess';
import type { ReviewFields, StoredUpdate } from './UpdateStore';

type Decision = Pick<ReviewFields, 'state' | 'returnReason'>;

export function assertCanReviewUpdate(actor: Actor, update: StoredUpdate): void {
  assertPermitted(canReviewUpdate(actor, update), actor, `review update ${update.id}`);
}

export function isDecisionReplay(actor: Actor, update: StoredUpdate, decision: Decision): boolean {
  return (
    update.reviewerId === actor.id &&
    update.state === decision.state &&
    update.returnReason === decision.returnReason
  );
}

/** The first decision on an update is final. */
export function assertUpdatePending(update: StoredUpdate): void {
  if (update.state !== 'submitted') {
    throw new ApiError('already_reviewed', `Update ${update.id} is already ${update.state}`, {
      reviewerName: update.reviewerName ?? undefined,
    });
  }
}

/** Stores the caller's review, publishes it and returns the reviewed update. */
export async function saveReview(
  transaction: Transaction,
  caller: Caller,
  { project, update }: LockedUpdate,
  fields: Omit<ReviewFields, 'reviewerId'> & { reviewedAt: Timestamp },
): Promise<StoredUpdate> {
  const review = { ...fields, reviewerId: caller.actor.id };
  await transaction.updates.saveUpdateChanges(update.id, review);
  publishProjectEvent(transaction, project, 'update', update.id);
  await markReviewRequestsRead(transaction, update.id, review.reviewedAt);
  await notifyProjectReaders(
    transaction,
    caller,
    project,
    { userIds: [update.authorId], shouldIncludeOffice: false },
    {
      kind: review.state === 'approved' ? 'update_approved' : 'update_returned',
      updateId: update.id,
      excerpt: review.returnReason ?? update.remarks,
    },
  );
  return { ...update, ...review, reviewerName: caller.actor.name };
}
