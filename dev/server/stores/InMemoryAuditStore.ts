import type { AuditStore, NewAuditEntry } from '../../../server/src/features/audit';
import type { Tables } from './tables';

export class InMemoryAuditStore implements AuditStore {
  constructor(private readonly tables: Tables) {}

  async insertEntry(entry: NewAuditEntry): Promise<void> {
    this.tables.auditLog.set(entry.id, entry);
  }
}
