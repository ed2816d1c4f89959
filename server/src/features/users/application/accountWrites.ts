import { ApiError, type AuditEntry, type User } from '@kosmark/domain';
import type { Caller } from '../../../Context';
import { createNotFoundError } from '../../../shared/errors/assertions';
import type { Stores, Transaction } from '../../../Stores';
import { recordAudit } from '../../audit';
import type { Account } from './UserStore';

export function createDuplicateEmailError(email: string): ApiError {
  return new ApiError('duplicate_email', `email ${JSON.stringify(email)} belongs to another user`);
}

export async function getAccount(stores: Stores, userId: string): Promise<Account> {
  const account = await stores.users.findAccount(userId);
  if (!account) {
    throw createNotFoundError('user', userId);
  }
  return account;
}

/** Every change of an account starts here, because the rules on emails and admins span accounts. */
export async function lockAccount(transaction: Transaction, userId: string): Promise<Account> {
  await transaction.users.lockAccounts();
  return getAccount(transaction, userId);
}

export function recordUserAudit(
  transaction: Transaction,
  caller: Caller,
  user: User,
  details: Pick<AuditEntry, 'action'> & Partial<Pick<AuditEntry, 'previousValues' | 'newValues'>>,
): Promise<void> {
  return recordAudit(transaction, caller, {
    entity: 'user',
    entityId: user.id,
    entityLabel: user.name,
    ...details,
  });
}

export function publishUserEvent(transaction: Transaction, userId: string): void {
  transaction.publishEvents([
    {
      type: 'record_changed',
      change: { entity: 'user', id: userId },
      audience: { group: 'admins', userIds: [userId] },
    },
  ]);
}
