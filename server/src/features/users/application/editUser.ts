import { ApiError, canAdminister, type EditUserInput, type User } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import { assertPermitted } from '../../../shared/errors/assertions';
import type { Transaction } from '../../../Stores';
import { diffFields } from '../../audit';
import { incrementProjectVersion } from '../../projects';
import {
  createDuplicateEmailError,
  lockAccount,
  publishUserEvent,
  recordUserAudit,
} from './accountWrites';

function isActiveAdmin(user: User): boolean {
  return user.active && canAdminister(user);
}

async function assertEditAllowed(
  { users }: Transaction,
  user: User,
  editedUser: User,
): Promise<void> {
  if (editedUser.email !== user.email && (await users.findAccountByEmail(editedUser.email))) {
    throw createDuplicateEmailError(editedUser.email);
  }
  const isAdminRemoved = isActiveAdmin(user) && !isActiveAdmin(editedUser);
  if (isAdminRemoved && (await users.countActiveAdmins()) === 1) {
    throw new ApiError('last_admin', `User ${user.id} is the last active admin`);
  }
}

/** Projects embed their officers' names, so clients must refetch them after a rename. */
async function incrementAssignedProjectVersions(
  transaction: Transaction,
  officerId: string,
): Promise<void> {
  const versions = await transaction.projects.listVersions({ officerId });
  // Locking in id order avoids a deadlock with other writes to several projects.
  for (const projectId of versions.map(({ id }) => id).sort()) {
    const project = await transaction.projects.lockProject(projectId);
    if (project) {
      await incrementProjectVersion(transaction, project);
    }
  }
}

export async function editUser(
  context: RequestContext,
  userId: string,
  changes: EditUserInput,
): Promise<User> {
  assertPermitted(canAdminister(context.actor), context.actor, 'edit a user');

  return context.runInTransaction(async transaction => {
    const { user } = await lockAccount(transaction, userId);
    const diff = diffFields(user, changes);
    if (!diff) {
      return user;
    }
    const editedUser = { ...user, ...changes };
    await assertEditAllowed(transaction, user, editedUser);

    if (editedUser.role !== user.role || editedUser.active !== user.active) {
      transaction.publishEvents([{ type: 'access_changed', userId }]);
    }
    // Disabling keeps the sessions, so that their requests answer `account_disabled`.
    if (editedUser.active && !user.active) {
      await transaction.sessions.deleteUserSessions(userId);
    }
    if (editedUser.name !== user.name) {
      await incrementAssignedProjectVersions(transaction, userId);
    }
    await transaction.users.updateAccount(userId, changes);
    await recordUserAudit(transaction, context, editedUser, { action: 'edit', ...diff });
    publishUserEvent(transaction, userId);
    return editedUser;
  });
}
