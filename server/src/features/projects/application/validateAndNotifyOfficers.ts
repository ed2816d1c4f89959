import { canBeAssigned } from '@kosmark/domain';
import { difference } from 'es-toolkit';
import type { Caller } from '../../../Context';
import { createValidationError } from '../../../shared/errors/validation';
import type { Transaction } from '../../../Stores';
import { notifyUsers } from '../../notifications';

/** Checks that the newly added officers can be assigned, and notifies them. */
export async function validateAndNotifyOfficers(
  transaction: Transaction,
  caller: Caller,
  projectId: string,
  addedOfficerIds: string[],
): Promise<void> {
  const users = await transaction.users.listUsersByIds(addedOfficerIds);
  const assignableIds = users.filter(canBeAssigned).map(user => user.id);
  const [invalidId] = difference(addedOfficerIds, assignableIds);
  if (invalidId) {
    throw createValidationError(
      {},
      'assignedOfficerIds',
      `user ${invalidId} is unknown, disabled or a viewer`,
    );
  }
  await notifyUsers(transaction, caller, addedOfficerIds, { kind: 'project_assigned', projectId });
}
