import { getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { mapValues } from 'es-toolkit';

/** The `values` of a prepared insert, whose `execute` then takes a complete row. */
export function createRowPlaceholders<Table extends PgTable>(
  table: Table,
): Record<keyof Table['_']['columns'], Placeholder> {
  return mapValues(getTableColumns(table), (_column, field) => sql.placeholder(String(field)));
}

/** A placeholder for the `set` of a prepared update, which accepts only SQL. */
export function createSetPlaceholder(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

/** Unlike `inArray`, this binds the array as one parameter, so the statement can be prepared. */
export function matchAnyValue(column: PgColumn, placeholderName: string): SQL {
  return sql`${column} = any(${sql.placeholder(placeholderName)})`;
}

export function selectUserName<Name extends string | null = string>(
  userIdColumn: PgColumn,
): SQL<Name> {
  return sql<Name>`(select users.name from users where users.id = ${userIdColumn})`;
}
