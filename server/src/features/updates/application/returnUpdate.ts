import type { ProgressUpdate } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import { diffFields, recordAudit } from '../../audit';
import { saveProjectChanges } from '../../projects';
import { formatUpdateLabel } from './formatUpdateLabel';
import { presentUpdate } from './presentUpdates';
import {
  assertCanReviewUpdate,
  assertUpdatePending,
  isDecisionReplay,
  saveReview,
} from './reviewDecision';
import { lockReadableUpdate } from './updateAccess';

/** The only write that a closed project accepts, so that its pending updates can leave the queue. */
export function returnUpdate(
  context: RequestContext,
  updateId: string,
  returnReason: string,
): Promise<ProgressUpdate> {
  const { actor, now } = context;
  const decision = { state: 'returned', returnReason } as const;
  return context.runInTransaction(async transaction => {
    const { project, update } = await lockReadableUpdate(transaction, actor, updateId);
    assertCanReviewUpdate(actor, update);
    if (isDecisionReplay(actor, update, decision)) {
      return presentUpdate(transaction, actor, update);
    }
    assertUpdatePending(update);

    await saveProjectChanges(transaction, project, {
      pendingUpdateCount: project.pendingUpdateCount - 1,
      updatedAt: now,
    });
    await recordAudit(transaction, context, {
      action: 'return',
      entity: 'update',
      entityId: updateId,
      entityLabel: formatUpdateLabel(update),
      projectId: project.id,
      ...diffFields(update, decision),
    });
    const review = { ...decision, reviewedAt: now, previousPhysicalPct: null };
    const returnedUpdate = await saveReview(transaction, context, { project, update }, review);
    return presentUpdate(transaction, actor, returnedUpdate);
  });
}
