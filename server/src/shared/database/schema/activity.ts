import type { AuditAction, AuditedEntity, AuditValues, NotificationKind } from '@kosmark/domain';
import { isNull } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { isoTimestamp } from './columnTypes';
import { projects } from './projects';

/** A trigger from the migrations makes this table append-only. */
export const auditLog = pgTable(
  'audit_log',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    action: text().$type<AuditAction>().notNull(),
    entity: text().$type<AuditedEntity>().notNull(),
    entityId: uuid().notNull(),
    entityLabel: text().notNull(),
    projectId: uuid(),
    previousValues: jsonb().$type<AuditValues>(),
    newValues: jsonb().$type<AuditValues>(),
    device: text(),
    at: isoTimestamp().notNull(),
  },
  table => [
    index('audit_log_at_index').on(table.at, table.id),
    index('audit_log_entity_index').on(table.entity, table.at, table.id),
    index('audit_log_entity_id_index').on(table.entityId, table.at, table.id),
    index('audit_log_project_index').on(table.projectId, table.at, table.id),
    index('audit_log_user_index').on(table.userId, table.at, table.id),
  ],
);

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey(),
    recipientId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<NotificationKind>().notNull(),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    projectId: uuid()
      .notNull()
      .references(() => projects.id),
    updateId: uuid(),
    excerpt: text(),
    createdAt: isoTimestamp().notNull(),
    readAt: isoTimestamp(),
  },
  table => [
    index('notifications_recipient_index').on(table.recipientId, table.createdAt, table.id),
    index('notifications_unread_index').on(table.recipientId).where(isNull(table.readAt)),
    index('notifications_unread_update_index').on(table.updateId).where(isNull(table.readAt)),
  ],
);

/** The content that each client-generated id was created with, which distinguishes a replay from a conflict. */
export const idempotencyKeys = pgTable('idempotency_keys', {
  id: uuid().primaryKey(),
  contentHash: text().notNull(),
});
