import type { ServerContext } from '../../../Context';
import { hashRefreshToken } from './sessionTokens';

/** An unknown `refreshToken` is not an error, so that a sign-out can be replayed. */
export function signOut(context: ServerContext, refreshToken: string): Promise<void> {
  return context.runInTransaction(async transaction => {
    const token = await transaction.sessions.lockRefreshToken(hashRefreshToken(refreshToken));
    const user = token && (await transaction.sessions.findSessionUser(token.sessionId));
    if (user) {
      await transaction.sessions.deleteSession(token.sessionId);
      transaction.publishEvents([{ type: 'access_changed', userId: user.id }]);
    }
  });
}
