import { canAdminister, type CreateUserInput, type User } from '@kosmark/domain';
import { pick } from 'es-toolkit';
import type { Caller, RequestContext } from '../../../Context';
import { assertPermitted, createIdConflictError } from '../../../shared/errors/assertions';
import { claimRecordId, type Creation } from '../../../shared/idempotency/claimRecordId';
import { createPasswordDigest, hashPassword } from '../../../shared/security/passwords';
import type { Transaction } from '../../../Stores';
import {
  createDuplicateEmailError,
  getAccount,
  publishUserEvent,
  recordUserAudit,
} from './accountWrites';
import type { Account } from './UserStore';

export async function addAccount(
  transaction: Transaction,
  caller: Caller,
  account: Account,
): Promise<void> {
  const { user } = account;
  if (!(await transaction.users.insertAccount(account))) {
    // The id of an admin from `bootstrapAdmin` has no idempotency key.
    const isIdTaken = (await transaction.users.findAccount(user.id)) !== null;
    throw isIdTaken ? createIdConflictError(user.id) : createDuplicateEmailError(user.email);
  }
  await recordUserAudit(transaction, caller, user, {
    action: 'create',
    newValues: pick(user, ['name', 'email', 'role']),
  });
  publishUserEvent(transaction, user.id);
}

export async function createUser(
  context: RequestContext,
  { password, ...fields }: CreateUserInput,
): Promise<Creation<User>> {
  const { actor, now } = context;
  assertPermitted(canAdminister(actor), actor, 'create a user');
  const [passwordHash, passwordDigest] = await Promise.all([
    hashPassword(password),
    createPasswordDigest(password, fields.id),
  ]);

  return context.runInTransaction(async transaction => {
    const content = { ...fields, passwordDigest };
    const { isReplay } = await claimRecordId(transaction.idempotency, actor, 'user', content);
    if (!isReplay) {
      const user = { ...fields, active: true, hasTemporaryPassword: true, createdAt: now };
      await addAccount(transaction, context, { user, passwordHash });
    }
    return { record: (await getAccount(transaction, fields.id)).user, isReplay };
  });
}
