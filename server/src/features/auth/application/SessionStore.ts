import type { Timestamp, User } from '@kosmark/domain';

interface Session {
  id: string;
  userId: string;
  createdAt: Timestamp;
}

export interface RefreshToken {
  tokenHash: string;
  sessionId: string;
  /** The token that was exchanged for this one; null for the token of a sign-in. */
  predecessorHash: string | null;
  expiresAt: Timestamp;
}

export interface SessionStore {
  insertSession(session: Session): Promise<void>;
  findSessionUser(sessionId: string): Promise<User | null>;
  /** Also deletes the session's refresh tokens. */
  deleteSession(sessionId: string): Promise<void>;
  deleteUserSessions(userId: string, retainedSessionId?: string): Promise<void>;
  /** Deletes the sessions that have no refresh token valid after `now`. */
  deleteExpiredSessions(now: Timestamp): Promise<void>;
  insertRefreshToken(token: RefreshToken): Promise<void>;
  /** Locks the token's session until the transaction ends. */
  lockRefreshToken(tokenHash: string): Promise<RefreshToken | null>;
  /** Deletes the session's tokens other than `token` and its direct successors. */
  deleteSupersededTokens(token: RefreshToken): Promise<void>;
}
