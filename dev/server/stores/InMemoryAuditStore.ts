import type { AuditEntry } from '@kosmark/domain';
import type { AuditFilter, AuditStore, NewAuditEntry } from '../../../server/src/features/audit';
import type { PageRange } from '../../../server/src/shared/pagination';
import { getUserName, selectPage, type Tables } from './tables';

const FILTER_FIELDS = ['entity', 'entityId', 'userId', 'projectId'] as const;

export class InMemoryAuditStore implements AuditStore {
  constructor(private readonly tables: Tables) {}

  async insertEntry(entry: NewAuditEntry): Promise<void> {
    this.tables.auditLog.set(entry.id, entry);
  }

  async listEntries(filter: AuditFilter, range: PageRange): Promise<AuditEntry[]> {
    const rows = [...this.tables.auditLog.values()].filter(row =>
      FILTER_FIELDS.every(field => !filter[field] || row[field] === filter[field]),
    );
    return selectPage(rows, 'at', 'descending', range).map(row => ({
      ...row,
      userName: getUserName(this.tables, row.userId),
    }));
  }
}
