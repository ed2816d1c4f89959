import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../../../shared/database/connection';
import { createKeyset } from '../../../shared/database/keyset';
import { prepareRowsInsert } from '../../../shared/database/preparedWrites';
import { selectUserName } from '../../../shared/database/queryFragments';
import { auditLog } from '../../../shared/database/schema';
import type { AuditStore } from '../application/AuditStore';

const ENTRY_COLUMNS = { ...getTableColumns(auditLog), userName: selectUserName(auditLog.userId) };
const KEYSET = createKeyset(auditLog.at, auditLog.id, 'descending');

export function createPostgresAuditStore(database: Database): AuditStore {
  const insertRows = prepareRowsInsert(database, auditLog);

  return {
    insertEntry: entry => insertRows([entry]),

    listEntries: ({ entity, entityId, userId, projectId }, range) =>
      database
        .select(ENTRY_COLUMNS)
        .from(auditLog)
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
