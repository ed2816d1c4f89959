import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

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
