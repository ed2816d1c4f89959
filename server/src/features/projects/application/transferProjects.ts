import { canAdminister, canBeAssigned, type TransferProjectsInput } from '@kosmark/domain';
import { uniq } from 'es-toolkit';
import type { RequestContext } from '../../../Context';
import { assertPermitted, createNotFoundError } from '../../../shared/errors/assertions';
import { createValidationError } from '../../../shared/errors/validation';
import type { Transaction } from '../../../Stores';
import { reassignProjects } from './reassignProjects';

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

/** Replaces `fromUserId` with `toUserId` among the officers of each project. */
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
    await reassignProjects(transaction, context, projectIds, officerIds =>
      uniq(officerIds.map(id => (id === fromUserId ? toUserId : id))),
    );
  });
}
