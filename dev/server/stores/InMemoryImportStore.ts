import { normalizeProjectCode } from '@kosmark/domain';
import { uniqBy } from 'es-toolkit';
import type { ImportStore, OpeningRecords } from '../../../server/src/features/imports';
import type { NewProject } from '../../../server/src/features/projects';
import type { Tables } from './tables';

function insertRows<TableRow extends { id: string }>(
  table: Map<string, TableRow>,
  rows: TableRow[],
): void {
  rows.forEach(row => table.set(row.id, row));
}

export class InMemoryImportStore implements ImportStore {
  constructor(private readonly tables: Tables) {}

  async listNormalizedCodes(): Promise<string[]> {
    return [...this.tables.projects.values()].map(row => row.normalizedCode);
  }

  async insertNewProjects(projects: NewProject[]): Promise<string[]> {
    const existingCodes = new Set(await this.listNormalizedCodes());
    const allRows = projects.map(project => ({
      ...project,
      normalizedCode: normalizeProjectCode(project.code),
    }));
    const rows = uniqBy(allRows, row => row.normalizedCode).filter(
      row => !existingCodes.has(row.normalizedCode),
    );
    insertRows(this.tables.projects, rows);
    return rows.map(row => row.id);
  }

  async insertOpeningRecords(records: OpeningRecords): Promise<void> {
    insertRows(this.tables.progressUpdates, records.updates);
    insertRows(this.tables.statusChanges, records.statusChanges);
    insertRows(this.tables.financialEntries, records.entries);
    insertRows(this.tables.auditLog, records.auditEntries);
  }
}
