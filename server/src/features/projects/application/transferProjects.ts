import {
  canAdminister,
  canBeAssigned,
  type Project,
  type TransferProjectsInput,
} from '@kosmark/domain';
import { uniq } from 'es-toolkit';
import type { Caller, RequestContext } from '../../../Context';
import { assertPermitted, createNotFoundError } from '../../../shared/errors/assertions';
import { createValidationError } from '../../../shared/errors/validation';
import type { Transaction } from '../../../Stores';
import { diffFields, recordAudit } from '../../audit';
import { notifyAssignedOfficers } from './officerAssignments';
import { assertProjectOpen, lockReadableProject } from './projectAccess';
import { saveProjectChanges } from './saveProjectChanges';

interface Transfer {
  fromUserId: string;
  toUserId: string;
}

async function assertValidTransfer(transaction: Transaction, transfer: Transfer): Promise<void> {
  const { fromUserId, toUserId } = transfer;
  const users = await transaction.users.listUsersByIds([fromUserId, toUserId]);
  if (!users.some(user => user.id === fromUserId)) {
    throw createNotFoundError('user', fromUserId);
  }
  if (toUserId === fromUserId || !users.some(user => user.id === toUserId && canBeAssigned(user))) {
    const cause = 'must name another active user who is not a viewer';
    throw createValidationError(transfer, 'toUserId', cause);
  }
}

async function replaceOfficer(
  transaction: Transaction,
  caller: Caller,
  project: Project,
  { fromUserId, toUserId }: Transfer,
): Promise<void> {
  assertProjectOpen(project);
  const assignedOfficerIds = uniq(
    project.assignedOfficerIds.map(id => (id === fromUserId ? toUserId : id)),
  );
  await saveProjectChanges(transaction, project, { assignedOfficerIds, updatedAt: caller.now });
  await recordAudit(transaction, caller, {
    action: 'edit',
    entity: 'project',
    entityId: project.id,
    entityLabel: project.code,
    projectId: project.id,
    ...diffFields(project, { assignedOfficerIds }),
  });
  if (!project.assignedOfficerIds.includes(toUserId)) {
    await notifyAssignedOfficers(transaction, caller, project.id, [toUserId]);
  }
}

/** Skips the projects that `fromUserId` is not assigned to, so a replay changes nothing. */
export async function transferProjects(
  context: RequestContext,
  fromUserId: string,
  { toUserId, projectIds }: TransferProjectsInput,
): Promise<void> {
  const { actor } = context;
  const transfer = { fromUserId, toUserId };
  assertPermitted(canAdminister(actor), actor, 'transfer projects');

  await context.runInTransaction(async transaction => {
    await assertValidTransfer(transaction, transfer);
    // A fixed lock order prevents a deadlock between concurrent transfers.
    for (const projectId of projectIds.toSorted()) {
      const project = await lockReadableProject(transaction, actor, projectId);
      if (project.assignedOfficerIds.includes(fromUserId)) {
        await replaceOfficer(transaction, context, project, transfer);
      }
    }
  });
}
