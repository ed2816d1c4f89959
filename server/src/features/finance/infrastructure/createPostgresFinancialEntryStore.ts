import { and, desc, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Database } from '../../../shared/database/connection';
import { createKeyset } from '../../../shared/database/keyset';
import { prepareRecordInsert } from '../../../shared/database/preparedWrites';
import { selectUserName } from '../../../shared/database/queryFragments';
import { financialEntries } from '../../../shared/database/schema';
import { getRecordScopeCondition } from '../../../shared/database/scopeConditions';
import type { FinancialEntryStore } from '../application/FinancialEntryStore';

const ENTRY_COLUMNS = {
  ...getTableColumns(financialEntries),
  enteredByName: selectUserName(financialEntries.enteredBy),
};
const KEYSET = createKeyset(financialEntries.date, financialEntries.id, 'descending');
const SORT_COLUMNS = [financialEntries.date, financialEntries.createdAt, financialEntries.id];
// A cursor has no entry time, so it is read from the cursor's row, which a deletion keeps.
const CURSOR_CONDITION = sql`(${sql.join(SORT_COLUMNS, sql`, `)}) < (
  ${sql.placeholder('cursorSortValue')},
  (select created_at from ${financialEntries} where id = ${sql.placeholder('cursorId')}),
  ${sql.placeholder('cursorId')})`;
const NOT_DELETED_CONDITION = isNull(financialEntries.deletedAt);

export function createPostgresFinancialEntryStore(database: Database): FinancialEntryStore {
  const selectById = database
    .select(ENTRY_COLUMNS)
    .from(financialEntries)
    .where(eq(financialEntries.id, sql.placeholder('id')))
    .prepare('select_financial_entry');

  return {
    async findEntry(id) {
      const [entry] = await selectById.execute({ id });
      return entry ?? null;
    },

    listEntries: (filter, range) =>
      database
        .select(ENTRY_COLUMNS)
        .from(financialEntries)
        .where(
          and(
            getRecordScopeCondition(filter, financialEntries.projectId),
            filter.projectId ? eq(financialEntries.projectId, filter.projectId) : undefined,
            NOT_DELETED_CONDITION,
            CURSOR_CONDITION,
          ),
        )
        .orderBy(...SORT_COLUMNS.map(desc))
        .limit(KEYSET.limit)
        .execute({ ...KEYSET.getParameters(range), officerId: filter.officerId }),

    listDatedAmounts: projectId =>
      database
        .select(pick(ENTRY_COLUMNS, ['date', 'amount', 'type']))
        .from(financialEntries)
        .where(and(eq(financialEntries.projectId, projectId), NOT_DELETED_CONDITION)),

    insertEntry: prepareRecordInsert(database, financialEntries),

    async updateEntry(id, changes) {
      await database.update(financialEntries).set(changes).where(eq(financialEntries.id, id));
    },
  };
}
