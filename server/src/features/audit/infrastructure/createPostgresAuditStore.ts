import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../../../shared/database/connection';
import { createKeyset } from '../../../shared/database/keyset';
import { auditLog, users } from '../../../shared/database/schema';
import type { AuditStore } from '../application/AuditStore';

const KEYSET = createKeyset(auditLog.at, auditLog.id, 'descending');

export function createPostgresAuditStore(database: Database): AuditStore {
  return {
    async insertEntry(entry) {
      await database.insert(auditLog).values(entry);
    },

    listEntries: ({ entity, entityId, userId, projectId }, range) =>
      database
        .select({ ...getTableColumns(auditLog), userName: users.name })
        .from(auditLog)
        .innerJoin(users, eq(users.id, auditLog.userId))
        .where(
          and(
            KEYSET.condition,
            entity ? eq(auditLog.entity, entity) : undefined,
            entityId ? eq(auditLog.entityId, entityId) : undefined,
            userId ? eq(auditLog.userId, userId) : undefined,
            projectId ? eq(auditLog.projectId, projectId) : undefined,
          ),
        )
        .orderBy(...KEYSET.order)
        .limit(KEYSET.limit)
        .execute(KEYSET.getParameters(range)),
  };
}
