import type { Database } from '../../../shared/database/connection';
import { auditLog } from '../../../shared/database/schema';
import type { AuditStore } from '../application/AuditStore';

export function createPostgresAuditStore(database: Database): AuditStore {
  return {
    async insertEntry(entry) {
      await database.insert(auditLog).values(entry);
    },
  };
}
