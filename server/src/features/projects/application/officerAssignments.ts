import { canBeAssigned } from '@kosmark/domain';
import { difference } from 'es-toolkit';
import type { Caller } from '../../../Context';
import { createValidationError } from '../../../shared/errors/validation';
import type { Transaction } from '../../../Stores';
import { notifyUsers } from '../../notifications';

export async function assertOfficersAssignable(
  transaction: Transaction,
  officerIds: string[],
): Promise<void> {
  const users = await transaction.users.listUsersByIds(officerIds);
  const assignableIds = users.filter(canBeAssigned).map(user => user.id);
  const [invalidId] = difference(officerIds, assignableIds);
  if (invalidId) {
    const cause = `user ${invalidId} is unknown, disabled or a viewer`;
    throw createValidationError({}, 'assignedOfficerIds', cause);
  }
}

export function notifyAssignedOfficers(
  transaction: Transaction,
  caller: Caller,
  projectId: string,
  officerIds: string[],
): Promise<void> {
  return notifyUsers(transaction, caller, officerIds, { kind: 'project_assigned', projectId });
}
