import type { Role } from '@kosmark/domain';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columnTypes';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    email: text().notNull().unique(),
    role: text().$type<Role>().notNull(),
    active: boolean().notNull(),
    passwordHash: text().notNull(),
    hasTemporaryPassword: boolean().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  table => [index('users_created_at_index').on(table.createdAt, table.id)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: isoTimestamp().notNull(),
  },
  table => [index('sessions_user_index').on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    predecessorHash: text(),
    expiresAt: isoTimestamp().notNull(),
  },
  table => [index('refresh_tokens_session_index').on(table.sessionId)],
);

/** Keyed by email rather than by user, so that an unknown email locks like a known one. */
export const signInFailures = pgTable('sign_in_failures', {
  email: text().primaryKey(),
  failureCount: integer().notNull(),
  lastFailureAt: isoTimestamp(),
  lockedUntil: isoTimestamp(),
});
