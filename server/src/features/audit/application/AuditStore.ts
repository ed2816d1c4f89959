import type { AuditEntry, AuditLogQuery, PageQuery } from '@kosmark/domain';
import type { PageRange } from '../../../shared/pagination';

export type NewAuditEntry = Omit<AuditEntry, 'userName'>;
export type AuditFilter = Omit<AuditLogQuery, keyof PageQuery>;

export interface AuditStore {
  insertEntry(entry: NewAuditEntry): Promise<void>;
  /** Sorted by `at`, newest first. */
  listEntries(filter: AuditFilter, range: PageRange): Promise<AuditEntry[]>;
}
