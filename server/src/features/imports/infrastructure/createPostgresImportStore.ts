import { normalizeProjectCode } from '@kosmark/domain';
import type { Database } from '../../../shared/database/connection';
import { prepareRowsInsert, selectJsonRows } from '../../../shared/database/preparedWrites';
import {
  auditLog,
  financialEntries,
  progressUpdates,
  projects,
  statusChanges,
} from '../../../shared/database/schema';
import type { ImportStore } from '../application/ImportStore';

export function createPostgresImportStore(database: Database): ImportStore {
  return {
    async listNormalizedCodes() {
      const rows = await database.select({ code: projects.normalizedCode }).from(projects);
      return rows.map(row => row.code);
    },

    async insertNewProjects(newProjects) {
      const rows = newProjects.map(project => ({
        ...project,
        normalizedCode: normalizeProjectCode(project.code),
      }));
      const insertedRows = await database
        .insert(projects)
        .select(selectJsonRows(projects))
        .onConflictDoNothing({ target: projects.normalizedCode })
        .returning({ id: projects.id })
        .execute({ rowsJson: JSON.stringify(rows) });
      return insertedRows.map(row => row.id);
    },

    async insertOpeningRecords(records) {
      await prepareRowsInsert(database, progressUpdates)(records.updates);
      await prepareRowsInsert(database, statusChanges)(records.statusChanges);
      await prepareRowsInsert(database, financialEntries)(records.entries);
      await prepareRowsInsert(database, auditLog)(records.auditEntries);
    },
  };
}
