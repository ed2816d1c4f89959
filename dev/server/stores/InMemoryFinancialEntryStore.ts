import type { DatedEntry } from '@kosmark/domain';
import { orderBy } from 'es-toolkit';
import type {
  EntryChanges,
  EntryFilter,
  FinancialEntryStore,
  StoredEntry,
} from '../../../server/src/features/finance';
import type { PageRange } from '../../../server/src/shared/pagination';
import {
  assertIdUnused,
  getUserName,
  isProjectInScope,
  updateRow,
  type Row,
  type Tables,
} from './tables';

export class InMemoryFinancialEntryStore implements FinancialEntryStore {
  constructor(private readonly tables: Tables) {}

  async findEntry(id: string): Promise<StoredEntry | null> {
    const row = this.tables.financialEntries.get(id);
    return row ? this.convertRow(row) : null;
  }

  async listEntries(filter: EntryFilter, { after, limit }: PageRange): Promise<StoredEntry[]> {
    const getSortKey = ({ date, id }: { date: string; id: string }): string =>
      `${date} ${this.tables.financialEntries.get(id)?.createdAt} ${id}`;
    const cursorKey = after && getSortKey({ date: after.sortValue, id: after.id });
    const rows = this.listRows(filter).filter(row => !cursorKey || getSortKey(row) < cursorKey);
    return orderBy(rows, [getSortKey], ['desc'])
      .slice(0, limit)
      .map(row => this.convertRow(row));
  }

  async listDatedAmounts(projectId: string): Promise<DatedEntry[]> {
    return this.listRows({ projectId }).map(({ date, amount, type }) => ({ date, amount, type }));
  }

  async insertEntry(entry: Row<'financialEntries'>): Promise<void> {
    assertIdUnused(this.tables.financialEntries, entry.id);
    this.tables.financialEntries.set(entry.id, entry);
  }

  async updateEntry(id: string, changes: EntryChanges): Promise<void> {
    updateRow(this.tables.financialEntries, id, changes);
  }

  private listRows(filter: EntryFilter): Row<'financialEntries'>[] {
    return [...this.tables.financialEntries.values()].filter(
      row =>
        row.deletedAt === null &&
        (!filter.projectId || row.projectId === filter.projectId) &&
        isProjectInScope(this.tables, filter, row.projectId),
    );
  }

  private convertRow(row: Row<'financialEntries'>): StoredEntry {
    return { ...row, enteredByName: getUserName(this.tables, row.enteredBy) };
  }
}
