import type { Timestamp, User } from '@kosmark/domain';
import { omit } from 'es-toolkit';
import type { SessionStore } from '../../../server/src/features/auth';
import { deleteRows, type Row, type Tables } from './tables';

export class InMemorySessionStore implements SessionStore {
  constructor(private readonly tables: Tables) {}

  async insertSession(session: Row<'sessions'>): Promise<void> {
    this.tables.sessions.set(session.id, session);
  }

  async findSessionUser(sessionId: string): Promise<User | null> {
    const session = this.tables.sessions.get(sessionId);
    const user = session && this.tables.users.get(session.userId);
    return user ? omit(user, ['passwordHash']) : null;
  }

  async deleteSession(sessionId: string): Promise<void> {
    this.deleteSessions(session => session.id === sessionId);
  }

  async deleteUserSessions(userId: string, retainedSessionId?: string): Promise<void> {
    this.deleteSessions(session => session.userId === userId && session.id !== retainedSessionId);
  }

  async deleteExpiredSessions(now: Timestamp): Promise<void> {
    const validTokens = [...this.tables.refreshTokens.values()].filter(
      token => token.expiresAt > now,
    );
    this.deleteSessions(session => !validTokens.some(token => token.sessionId === session.id));
  }

  async insertRefreshToken(token: Row<'refreshTokens'>): Promise<void> {
    this.tables.refreshTokens.set(token.tokenHash, token);
  }

  async lockRefreshToken(tokenHash: string): Promise<Row<'refreshTokens'> | null> {
    return this.tables.refreshTokens.get(tokenHash) ?? null;
  }

  async deleteSupersededTokens({ sessionId, tokenHash }: Row<'refreshTokens'>): Promise<void> {
    deleteRows(
      this.tables.refreshTokens,
      token =>
        token.sessionId === sessionId &&
        token.tokenHash !== tokenHash &&
        token.predecessorHash !== tokenHash,
    );
  }

  private deleteSessions(predicate: (session: Row<'sessions'>) => boolean): void {
    deleteRows(this.tables.sessions, predicate);
    deleteRows(this.tables.refreshTokens, token => !this.tables.sessions.has(token.sessionId));
  }
}
