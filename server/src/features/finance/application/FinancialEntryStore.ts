import type {
  DatedEntry,
  EditFinancialEntryInput,
  FinancialEntry,
  Timestamp,
} from '@kosmark/domain';
import type { PageRange } from '../../../shared/pagination';
import type { ProjectScope } from '../../../shared/projectScope';

/** A deleted entry keeps its row, so a replayed create cannot restore it. */
export type StoredEntry = FinancialEntry & { deletedAt: Timestamp | null };
export type EntryChanges = EditFinancialEntryInput & { deletedAt?: Timestamp };

export interface EntryFilter extends ProjectScope {
  projectId?: string;
}

/** Only `findEntry` returns deleted entries. */
export interface FinancialEntryStore {
  findEntry(id: string): Promise<StoredEntry | null>;
  /** Sorted by `date` and then `createdAt`, newest first. */
  listEntries(filter: EntryFilter, range: PageRange): Promise<StoredEntry[]>;
  listDatedAmounts(projectId: string): Promise<DatedEntry[]>;
  /** Rejects with `id_conflict` when another entry has the id. */
  insertEntry(entry: Omit<StoredEntry, 'enteredByName'>): Promise<void>;
  updateEntry(id: string, changes: EntryChanges): Promise<void>;
}
