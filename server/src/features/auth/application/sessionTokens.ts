import { ApiError, DAY_MS, type SessionResponse, type User } from '@kosmark/domain';
import { hash, randomBytes } from 'node:crypto';
import type { ServerContext } from '../../../Context';
import type { Transaction } from '../../../Stores';
import type { RefreshToken } from './SessionStore';

const REFRESH_TOKEN_LIFETIME_MS = 30 * DAY_MS;

export function hashRefreshToken(refreshToken: string): string {
  return hash('sha256', refreshToken);
}

export function assertUserActive(user: User): void {
  if (!user.active) {
    throw new ApiError('account_disabled', `User ${user.id} is disabled`);
  }
}

export async function issueTokens(
  transaction: Transaction,
  context: ServerContext,
  user: User,
  { sessionId, predecessorHash }: Pick<RefreshToken, 'sessionId' | 'predecessorHash'>,
): Promise<SessionResponse> {
  const refreshToken = randomBytes(32).toString('base64url');
  await transaction.sessions.insertRefreshToken({
    tokenHash: hashRefreshToken(refreshToken),
    sessionId,
    predecessorHash,
    expiresAt: new Date(context.getTime() + REFRESH_TOKEN_LIFETIME_MS).toISOString(),
  });
  return { accessToken: context.accessTokens.signToken(sessionId), refreshToken, user };
}
