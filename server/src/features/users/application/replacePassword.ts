import type { User } from '@kosmark/domain';
import type { Transaction } from '../../../Stores';
import { publishUserEvent } from './accountWrites';

interface PasswordReplacement {
  passwordHash: string;
  hasTemporaryPassword: boolean;
  retainedSessionId?: string;
}

/** Also clears the sign-in lock, and ends every session of `user` except `retainedSessionId`. */
export async function replacePassword(
  transaction: Transaction,
  user: User,
  { retainedSessionId, ...changes }: PasswordReplacement,
): Promise<void> {
  // Sign-in takes the same lock, so one in progress with the old password leaves no session.
  await transaction.signInFailures.lockFailures(user.email);
  await transaction.signInFailures.clearFailures(user.email);
  await transaction.users.updateAccount(user.id, changes);
  await transaction.sessions.deleteUserSessions(user.id, retainedSessionId);
  transaction.publishEvents([{ type: 'access_changed', userId: user.id }]);
  publishUserEvent(transaction, user.id);
}
