import { ApiError, type User } from '@kosmark/domain';
import type { ServerContext } from '../../../Context';
import type { AccessTokenClaims } from '../../../shared/security/accessTokens';
import { assertUserActive } from './sessionTokens';

export interface AuthenticatedSession extends AccessTokenClaims {
  user: User;
}

/** Reads the session on every call, so that a sign-out or a role change applies immediately. */
export async function authenticateAccessToken(
  context: ServerContext,
  accessToken: string,
): Promise<AuthenticatedSession> {
  const claims = context.accessTokens.verifyToken(accessToken);
  const user = claims && (await context.stores.sessions.findSessionUser(claims.sessionId));
  if (!user) {
    throw new ApiError('unauthorized', 'The access token is missing, invalid or expired');
  }
  assertUserActive(user);
  return { ...claims, user };
}
