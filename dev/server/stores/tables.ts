import { isUndefined, omitBy, orderBy } from 'es-toolkit';
import type * as schema from '../../../server/src/shared/database/schema';
import { createIdConflictError } from '../../../server/src/shared/errors/assertions';
import type { PageRange, SortDirection } from '../../../server/src/shared/pagination';
import type { ProjectScope } from '../../../server/src/shared/projectScope';

type Schema = typeof schema;
export type Row<TableName extends keyof Schema> = Schema[TableName]['$inferSelect'];

/** Rows by primary key. Stores replace rows and never mutate them, so a copy of the maps is a snapshot. */
export type Tables = { [TableName in keyof Schema]: Map<string, Row<TableName>> };

/** Creates a snapshot of `source`, or empty tables. */
export function createTables(source?: Tables): Tables {
  return {
    attachments: new Map(source?.attachments),
    auditLog: new Map(source?.auditLog),
    comments: new Map(source?.comments),
    financialEntries: new Map(source?.financialEntries),
    hindrances: new Map(source?.hindrances),
    idempotencyKeys: new Map(source?.idempotencyKeys),
    notifications: new Map(source?.notifications),
    progressUpdates: new Map(source?.progressUpdates),
    projects: new Map(source?.projects),
    refreshTokens: new Map(source?.refreshTokens),
    sessions: new Map(source?.sessions),
    signInFailures: new Map(source?.signInFailures),
    statusChanges: new Map(source?.statusChanges),
    users: new Map(source?.users),
  };
}

export function assertIdUnused(table: Map<string, unknown>, id: string): void {
  if (table.has(id)) {
    throw createIdConflictError(id);
  }
}

/** As in Drizzle, an undefined value leaves its field unchanged. */
export function applyChanges<TableRow>(row: TableRow, changes: Partial<TableRow>): TableRow {
  return { ...row, ...omitBy(changes, isUndefined) };
}

export function updateRow<TableRow>(
  table: Map<string, TableRow>,
  key: string,
  changes: Partial<TableRow>,
): void {
  const row = table.get(key);
  if (row) {
    table.set(key, applyChanges(row, changes));
  }
}

export function deleteRows<TableRow>(
  table: Map<string, TableRow>,
  predicate: (row: TableRow) => boolean,
): void {
  for (const [key, row] of table) {
    if (predicate(row)) {
      table.delete(key);
    }
  }
}

export function isProjectInScope(
  tables: Tables,
  { officerId }: ProjectScope,
  projectId: string,
): boolean {
  const assignedOfficerIds = tables.projects.get(projectId)?.assignedOfficerIds ?? [];
  return !officerId || assignedOfficerIds.includes(officerId);
}

export function getUserName(tables: Tables, userId: string): string {
  return tables.users.get(userId)?.name ?? '';
}

export function addAuthorName<TableRow extends { authorId: string }>(
  tables: Tables,
  row: TableRow,
): TableRow & { authorName: string } {
  return { ...row, authorName: getUserName(tables, row.authorId) };
}

/** The in-memory counterpart of `createKeyset`. */
export function selectPage<SortField extends string, Item extends Record<SortField | 'id', string>>(
  items: Item[],
  sortField: SortField,
  direction: SortDirection,
  { after, limit }: PageRange,
): Item[] {
  const isAscending = direction === 'ascending';
  const getSortKey = (item: Item): string => `${item[sortField]} ${item.id}`;
  const cursorKey = after && `${after.sortValue} ${after.id}`;
  const remainingItems = items.filter(
    item =>
      !cursorKey || (isAscending ? getSortKey(item) > cursorKey : getSortKey(item) < cursorKey),
  );
  return orderBy(remainingItems, [getSortKey], [isAscending ? 'asc' : 'desc']).slice(0, limit);
}
