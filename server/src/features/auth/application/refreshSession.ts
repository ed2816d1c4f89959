import { ApiError, type SessionResponse } from '@kosmark/domain';
import type { ServerContext } from '../../../Context';
import { assertUserActive, hashRefreshToken, issueTokens } from './sessionTokens';

/** `refreshToken` stays valid until one of its successors is used, so a refresh can be retried. */
export function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<SessionResponse> {
  return context.runInTransaction(async transaction => {
    const token = await transaction.sessions.lockRefreshToken(hashRefreshToken(refreshToken));
    const user = token && (await transaction.sessions.findSessionUser(token.sessionId));
    if (!user || Date.parse(token.expiresAt) <= context.getTime()) {
      throw new ApiError('unauthorized', 'refreshToken is unknown, superseded or expired');
    }
    assertUserActive(user);
    await transaction.sessions.deleteSupersededTokens(token);
    return issueTokens(transaction, context, user, {
      sessionId: token.sessionId,
      predecessorHash: token.tokenHash,
    });
  });
}
