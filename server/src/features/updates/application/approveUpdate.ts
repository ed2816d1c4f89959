import {
  ApiError,
  getStatusAfterApproval,
  isLowerThanApproved,
  type ProgressUpdate,
  type Timestamp,
} from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import type { Transaction } from '../../../Stores';
import { diffFields, recordAudit } from '../../audit';
import { assertProjectOpen, recordStatusChange, saveProjectChanges } from '../../projects';
import { formatUpdateLabel } from './formatUpdateLabel';
import { presentUpdate } from './presentUpdates';
import {
  assertCanReviewUpdate,
  assertUpdatePending,
  isDecisionReplay,
  saveReview,
} from './reviewDecision';
import { lockReadableUpdate, type LockedUpdate } from './updateAccess';
import type { StoredUpdate } from './UpdateStore';

const APPROVAL = { state: 'approved', returnReason: null } as const;

// Histories and reports order a project's approvals by `reviewedAt`, so it must strictly increase,
// even within one millisecond or when the clocks of two instances differ.
async function getApprovalTime(
  transaction: Transaction,
  projectId: string,
  clockTimeMs: number,
): Promise<Timestamp> {
  const lastApprovalTime = await transaction.updates.findLastApprovalTime(projectId);
  const earliestTimeMs = lastApprovalTime ? Date.parse(lastApprovalTime) + 1 : 0;
  return new Date(Math.max(clockTimeMs, earliestTimeMs)).toISOString();
}

async function saveApproval(
  transaction: Transaction,
  context: RequestContext,
  { project, update }: LockedUpdate,
): Promise<StoredUpdate> {
  const { physicalPct, effectiveAt } = update;
  const reviewedAt = await getApprovalTime(transaction, project.id, context.getTime());
  const status = getStatusAfterApproval(project, update);
  const statusFields = await recordStatusChange(transaction, project, {
    status,
    remarks: null,
    effectiveAt,
  });
  await saveProjectChanges(transaction, project, {
    ...statusFields,
    physicalPct,
    pendingUpdateCount: project.pendingUpdateCount - 1,
    updatedAt: reviewedAt,
  });

  const previousValues = {
    state: update.state,
    physicalPct: project.physicalPct,
    status: project.status,
    overrideLowerPct: false,
  };
  const newValues = {
    state: APPROVAL.state,
    physicalPct,
    status,
    overrideLowerPct: isLowerThanApproved(update, project),
  };
  await recordAudit(transaction, context, {
    action: 'approve',
    entity: 'update',
    entityId: update.id,
    entityLabel: formatUpdateLabel(update),
    projectId: project.id,
    ...diffFields(previousValues, newValues),
  });
  const review = { ...APPROVAL, reviewedAt, previousPhysicalPct: project.physicalPct };
  return saveReview(transaction, context, { project, update }, review);
}

export function approveUpdate(
  context: RequestContext,
  updateId: string,
  shouldOverrideLowerPct: boolean,
): Promise<ProgressUpdate> {
  const { actor } = context;
  return context.runInTransaction(async transaction => {
    const { project, update } = await lockReadableUpdate(transaction, actor, updateId);
    assertCanReviewUpdate(actor, update);
    if (isDecisionReplay(actor, update, APPROVAL)) {
      return presentUpdate(transaction, actor, update);
    }
    assertUpdatePending(update);
    assertProjectOpen(project);
    if (isLowerThanApproved(update, project) && !shouldOverrideLowerPct) {
      throw new ApiError(
        'lower_than_approved',
        `physicalPct ${update.physicalPct} is below the approved ${project.physicalPct} and requires overrideLowerPct`,
        { approvedPct: project.physicalPct },
      );
    }
    const approvedUpdate = await saveApproval(transaction, context, { project, update });
    return presentUpdate(transaction, actor, approvedUpdate);
  });
}
