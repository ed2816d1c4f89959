import type { AuditEntry } from '@kosmark/domain';

export type NewAuditEntry = Omit<AuditEntry, 'userName'>;

export interface AuditStore {
  insertEntry(entry: NewAuditEntry): Promise<void>;
}
