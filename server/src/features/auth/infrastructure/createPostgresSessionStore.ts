import { and, eq, gt, inArray, ne, notExists, sql } from 'drizzle-orm';
import type { Database } from '../../../shared/database/connection';
import { refreshTokens, sessions, users } from '../../../shared/database/schema';
import { USER_COLUMNS } from '../../users';
import type { SessionStore } from '../application/SessionStore';

export function createPostgresSessionStore(database: Database): SessionStore {
  const selectSessionUser = database
    .select(USER_COLUMNS)
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('select_session_user');

  return {
    async insertSession(session) {
      await database.insert(sessions).values(session);
    },

    async findSessionUser(sessionId) {
      const [user] = await selectSessionUser.execute({ sessionId });
      return user ?? null;
    },

    async deleteSession(sessionId) {
      await database.delete(sessions).where(eq(sessions.id, sessionId));
    },

    async deleteUserSessions(userId, retainedSessionId) {
      await database
        .delete(sessions)
        .where(
          and(
            eq(sessions.userId, userId),
            retainedSessionId ? ne(sessions.id, retainedSessionId) : undefined,
          ),
        );
    },

    async deleteExpiredSessions(now) {
      const validTokens = database
        .select()
        .from(refreshTokens)
        .where(and(eq(refreshTokens.sessionId, sessions.id), gt(refreshTokens.expiresAt, now)));
      await database.delete(sessions).where(notExists(validTokens));
    },

    async insertRefreshToken(token) {
      await database.insert(refreshTokens).values(token);
    },

    async lockRefreshToken(tokenHash) {
      const hashCondition = eq(refreshTokens.tokenHash, tokenHash);
      const sessionIds = database
        .select({ id: refreshTokens.sessionId })
        .from(refreshTokens)
        .where(hashCondition);
      await database.select().from(sessions).where(inArray(sessions.id, sessionIds)).for('update');
      // A second statement sees what the previous holder of the lock committed.
      const [token] = await database.select().from(refreshTokens).where(hashCondition);
      return token ?? null;
    },

    async deleteSupersededTokens({ sessionId, tokenHash }) {
      await database
        .delete(refreshTokens)
        .where(
          and(
            eq(refreshTokens.sessionId, sessionId),
            ne(refreshTokens.tokenHash, tokenHash),
            sql`${refreshTokens.predecessorHash} is distinct from ${tokenHash}`,
          ),
        );
    },
  };
}
