import { asc, desc, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { NIL } from 'uuid';
import type { PageRange, SortDirection } from '../pagination';

interface Keyset {
  /** Selects the rows after the cursor. */
  condition: SQL;
  order: SQL[];
  limit: Placeholder;
  /** The placeholder values for `execute`. */
  getParameters(range: PageRange): Record<string, string | number>;
}

/** Builds the clauses of keyset pagination. One prepared statement serves every page. */
export function createKeyset(
  sortColumn: PgColumn,
  idColumn: PgColumn,
  direction: SortDirection,
): Keyset {
  const isAscending = direction === 'ascending';
  const row = sql`(${sortColumn}, ${idColumn})`;
  const cursor = sql`(${sql.placeholder('cursorSortValue')}, ${sql.placeholder('cursorId')})`;
  return {
    condition: isAscending ? sql`${row} > ${cursor}` : sql`${row} < ${cursor}`,
    order: [sortColumn, idColumn].map(isAscending ? asc : desc),
    limit: sql.placeholder('limit'),
    getParameters: ({ after, limit }) => ({
      cursorSortValue: after?.sortValue ?? (isAscending ? '-infinity' : 'infinity'),
      cursorId: after?.id ?? NIL,
      limit,
    }),
  };
}
