import { normalizeProjectCode } from '@kosmark/domain';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../../shared/database/connection';
import {
  auditLog,
  financialEntries,
  progressUpdates,
  projects,
  statusChanges,
} from '../../../shared/database/schema';
import type { ImportStore } from '../application/ImportStore';

/** Binds `rows` as one JSON parameter, whereas `values` would build a parameter for every cell. */
function selectJsonRows<Table extends PgTable>(table: Table, rows: Table['$inferSelect'][]): SQL {
  const columnDefinitions = Object.entries(getTableColumns<PgTable>(table)).map(
    ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${JSON.stringify(rows)})
    as json_rows(${sql.join(columnDefinitions, sql`, `)})`;
}

export function createPostgresImportStore(database: Database): ImportStore {
  async function insertRows<Table extends PgTable>(
    table: Table,
    rows: Table['$inferSelect'][],
  ): Promise<void> {
    await database.insert(table).select(selectJsonRows(table, rows));
  }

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
        .select(selectJsonRows(projects, rows))
        .onConflictDoNothing({ target: projects.normalizedCode })
        .returning({ id: projects.id });
      return insertedRows.map(row => row.id);
    },

    async insertOpeningRecords(records) {
      await insertRows(progressUpdates, records.updates);
      await insertRows(statusChanges, records.statusChanges);
      await insertRows(financialEntries, records.entries);
      await insertRows(auditLog, records.auditEntries);
    },
  };
}
