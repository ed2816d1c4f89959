import { ApiError, MINUTE_MS, type Credentials, type SessionResponse } from '@kosmark/domain';
import { randomUUID } from 'node:crypto';
import type { Caller, ServerContext } from '../../../Context';
import { verifyPassword } from '../../../shared/security/passwords';
import type { Transaction } from '../../../Stores';
import { recordUserAudit } from '../../users';
import { assertUserActive, issueTokens } from './sessionTokens';
import type { SignInFailures } from './SignInFailureStore';

const MAX_FAILURE_COUNT = 5;
const LOCK_DURATION_MS = 15 * MINUTE_MS;

function createLockedError(remainingMs: number): ApiError {
  const retryAfter = Math.ceil(remainingMs / 1000);
  return new ApiError('locked', `Sign-in is locked for ${retryAfter} seconds`, { retryAfter });
}

async function recordFailure(
  transaction: Transaction,
  { email, failureCount }: SignInFailures,
  time: number,
): Promise<ApiError> {
  const lastFailureAt = new Date(time).toISOString();
  if (failureCount + 1 < MAX_FAILURE_COUNT) {
    await transaction.signInFailures.saveFailures({
      email,
      failureCount: failureCount + 1,
      lockedUntil: null,
      lastFailureAt,
    });
    return new ApiError('unauthorized', 'email and password do not match an account');
  }
  const lockedUntil = new Date(time + LOCK_DURATION_MS).toISOString();
  await transaction.signInFailures.saveFailures({
    email,
    failureCount: 0,
    lockedUntil,
    lastFailureAt,
  });
  return createLockedError(LOCK_DURATION_MS);
}

async function startSession(
  transaction: Transaction,
  context: ServerContext,
  caller: Caller,
): Promise<SessionResponse> {
  const user = caller.actor;
  assertUserActive(user);
  const sessionId = randomUUID();
  await transaction.signInFailures.clearFailures(user.email);
  await transaction.sessions.insertSession({
    id: sessionId,
    userId: user.id,
    createdAt: caller.now,
  });
  await recordUserAudit(transaction, caller, user, { action: 'sign_in' });
  return issueTokens(transaction, context, user, { sessionId, predecessorHash: null });
}

export async function signIn(
  context: ServerContext,
  { email, password }: Credentials,
  device: string | null,
): Promise<SessionResponse> {
  // Hashing is slow, so it runs before the transaction takes a connection and a lock.
  const checkedHash = (await context.stores.users.findAccountByEmail(email))?.passwordHash ?? null;
  const isPasswordCorrect = await verifyPassword(checkedHash, password);

  // A failure is returned rather than thrown, so that its count commits.
  const outcome = await context.runInTransaction(async transaction => {
    const failures = await transaction.signInFailures.lockFailures(email);
    const time = context.getTime();
    if (failures.lockedUntil && Date.parse(failures.lockedUntil) > time) {
      return createLockedError(Date.parse(failures.lockedUntil) - time);
    }
    // The account is read again, because a password reset can commit during the hashing.
    const account = await transaction.users.findAccountByEmail(email);
    const caller = account && { actor: account.user, device, now: new Date(time).toISOString() };
    if (caller && isPasswordCorrect && account.passwordHash === checkedHash) {
      return startSession(transaction, context, caller);
    }
    const error = await recordFailure(transaction, failures, time);
    if (caller && error.code === 'locked') {
      await recordUserAudit(transaction, caller, caller.actor, { action: 'lock' });
    }
    return error;
  });

  if (outcome instanceof ApiError) {
    throw outcome;
  }
  return outcome;
}
