import { canAdminister, type User } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import { assertPermitted } from '../../../shared/errors/assertions';
import { hashPassword } from '../../../shared/security/passwords';
import { lockAccount, recordUserAudit } from './accountWrites';
import { replacePassword } from './replacePassword';

export async function resetPassword(
  context: RequestContext,
  userId: string,
  password: string,
): Promise<User> {
  assertPermitted(canAdminister(context.actor), context.actor, 'reset a password');
  const passwordHash = await hashPassword(password);

  return context.runInTransaction(async transaction => {
    const { user } = await lockAccount(transaction, userId);
    await replacePassword(transaction, user, { passwordHash, hasTemporaryPassword: true });
    await recordUserAudit(transaction, context, user, { action: 'reset_password' });
    return { ...user, hasTemporaryPassword: true };
  });
}
