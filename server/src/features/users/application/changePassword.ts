import { ApiError, type ChangePasswordInput, type User } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import { createValidationError } from '../../../shared/errors/validation';
import { hashPassword, verifyPassword } from '../../../shared/security/passwords';
import { getAccount, lockAccount, recordUserAudit } from './accountWrites';
import { replacePassword } from './replacePassword';

function assertPasswordCorrect(isCorrect: boolean): void {
  if (!isCorrect) {
    throw new ApiError('incorrect_password', 'currentPassword does not match the account');
  }
}

export async function changePassword(
  context: RequestContext,
  { currentPassword, newPassword }: ChangePasswordInput,
): Promise<User> {
  const { passwordHash: checkedHash } = await getAccount(context.stores, context.actor.id);
  assertPasswordCorrect(await verifyPassword(checkedHash, currentPassword));
  if (newPassword === currentPassword) {
    throw createValidationError({}, 'newPassword', 'must differ from currentPassword');
  }
  const newPasswordHash = await hashPassword(newPassword);

  return context.runInTransaction(async transaction => {
    const { user, passwordHash } = await lockAccount(transaction, context.actor.id);
    // A password reset can commit during the hashing.
    assertPasswordCorrect(passwordHash === checkedHash);
    await replacePassword(transaction, user, {
      passwordHash: newPasswordHash,
      hasTemporaryPassword: false,
      retainedSessionId: context.sessionId,
    });
    await recordUserAudit(transaction, context, user, { action: 'change_password' });
    return { ...user, hasTemporaryPassword: false };
  });
}
