import { eq, getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { isUndefined, memoize, omitBy } from 'es-toolkit';
import { hash } from 'node:crypto';
import { createIdConflictError } from '../errors/assertions';
import type { Database } from './connection';

/** Selects rows of `table` from the placeholder `rowsJson`, a JSON array of complete rows. */
export function selectJsonRows(table: PgTable): SQL {
  const columnDefinitions = Object.entries(getTableColumns(table)).map(
    ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${sql.placeholder('rowsJson')})
    as json_rows(${sql.join(columnDefinitions, sql`, `)})`;
}

/** One statement serves any number of rows, whereas `values` has a parameter for every cell. */
export function prepareRowsInsert<Table extends PgTable>(
  database: Database,
  table: Table,
): (rows: Table['$inferSelect'][]) => Promise<void> {
  const statement = database
    .insert(table)
    .select(selectJsonRows(table))
    .prepare(`insert_${getTableName(table)}`);
  return async rows => {
    await statement.execute({ rowsJson: JSON.stringify(rows) });
  };
}

/** Rejects with `id_conflict` for the id of an imported row, which has no idempotency key. */
export function prepareRecordInsert<Table extends PgTable & { id: PgColumn }>(
  database: Database,
  table: Table,
): (row: Table['$inferSelect'] & { id: string }) => Promise<void> {
  const statement = database
    .insert<PgTable>(table)
    .select(selectJsonRows(table))
    .onConflictDoNothing({ target: table.id })
    .prepare(`insert_${getTableName(table)}_record`);
  return async row => {
    const { rowCount } = await statement.execute({ rowsJson: JSON.stringify([row]) });
    if (rowCount === 0) {
      throw createIdConflictError(row.id);
    }
  };
}

/** Prepares a statement for each combination of changed fields, on its first use. */
export function prepareRowUpdate<Table extends PgTable & { id: PgColumn }>(
  database: Database,
  table: Table,
): (id: string, changes: Partial<Table['$inferSelect']>) => Promise<void> {
  const getStatement = memoize((fieldList: string) =>
    database
      .update<PgTable>(table)
      .set(Object.fromEntries(fieldList.split(',').map(field => [field, sql.placeholder(field)])))
      .where(eq(table.id, sql.placeholder('id')))
      // PostgreSQL truncates a statement's name to 63 bytes.
      .prepare(hash('sha256', `update ${getTableName(table)} ${fieldList}`, 'base64url')),
  );
  return async (id, changes) => {
    const fieldList = Object.keys(omitBy(changes, isUndefined)).join(',');
    await getStatement(fieldList).execute({ ...changes, id });
  };
}
