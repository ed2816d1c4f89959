import type { NewAuditEntry } from '../../audit';
import type { StoredEntry } from '../../finance';
import type { NewProject, StatusChange } from '../../projects';
import type { NewUpdate } from '../../updates';

export type NewEntry = Omit<StoredEntry, 'enteredByName'>;

/** The records that accompany imported projects. */
export interface OpeningRecords {
  updates: NewUpdate[];
  statusChanges: StatusChange[];
  entries: NewEntry[];
  auditEntries: NewAuditEntry[];
}

export interface ImportStore {
  listNormalizedCodes(): Promise<string[]>;
  /**
   * Skips each project whose code is taken, and resolves the ids of the others. Waits for a
   * concurrent transaction that inserts the same code.
   */
  insertNewProjects(projects: NewProject[]): Promise<string[]>;
  insertOpeningRecords(records: OpeningRecords): Promise<void>;
}
