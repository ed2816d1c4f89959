import { and, eq, getTableColumns, max, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../shared/database/connection';
import { createKeyset } from '../../../shared/database/keyset';
import { prepareRecordInsert, prepareRowUpdate } from '../../../shared/database/preparedWrites';
import { selectUserName } from '../../../shared/database/queryFragments';
import { progressUpdates } from '../../../shared/database/schema';
import { getRecordScopeCondition } from '../../../shared/database/scopeConditions';
import type { UpdateFilter, UpdateStore } from '../application/UpdateStore';

const UPDATE_COLUMNS = {
  ...getTableColumns(progressUpdates),
  authorName: selectUserName(progressUpdates.authorId),
  reviewerName: selectUserName<string | null>(progressUpdates.reviewerId),
};

// The state is a literal, because a prepared statement's parameter cannot match a partial index.
const APPROVALS_CONDITION = and(
  eq(progressUpdates.projectId, sql.placeholder('projectId')),
  sql`${progressUpdates.state} = 'approved'`,
);

function getFilterCondition(filter: UpdateFilter): SQL | undefined {
  const { projectId, state, authorId, isFlagged } = filter;
  return and(
    getRecordScopeCondition(filter, progressUpdates.projectId),
    projectId ? eq(progressUpdates.projectId, projectId) : undefined,
    state ? eq(progressUpdates.state, state) : undefined,
    authorId ? eq(progressUpdates.authorId, authorId) : undefined,
    isFlagged === undefined
      ? undefined
      : sql`(${progressUpdates.evidenceFlags} <> '[]') = ${isFlagged}`,
  );
}

export function createPostgresUpdateStore(database: Database): UpdateStore {
  const selectById = database
    .select(UPDATE_COLUMNS)
    .from(progressUpdates)
    .where(eq(progressUpdates.id, sql.placeholder('id')))
    .prepare('select_update');
  const selectApprovals = database
    .select({ physicalPct: progressUpdates.physicalPct, effectiveAt: progressUpdates.effectiveAt })
    .from(progressUpdates)
    .where(APPROVALS_CONDITION)
    .orderBy(progressUpdates.reviewedAt)
    .prepare('select_approvals');
  const selectLastApprovalTime = database
    .select({ reviewedAt: max(progressUpdates.reviewedAt) })
    .from(progressUpdates)
    .where(APPROVALS_CONDITION)
    .prepare('select_last_approval_time');

  return {
    async findUpdate(id) {
      const [update] = await selectById.execute({ id });
      return update ?? null;
    },

    listUpdates(filter, direction, range) {
      const keyset = createKeyset(progressUpdates.effectiveAt, progressUpdates.id, direction);
      return database
        .select(UPDATE_COLUMNS)
        .from(progressUpdates)
        .where(and(getFilterCondition(filter), keyset.condition))
        .orderBy(...keyset.order)
        .limit(keyset.limit)
        .execute({ ...keyset.getParameters(range), officerId: filter.officerId });
    },

    listApprovals: projectId => selectApprovals.execute({ projectId }),

    async findLastApprovalTime(projectId) {
      const [row] = await selectLastApprovalTime.execute({ projectId });
      return row?.reviewedAt ?? null;
    },

    insertUpdate: prepareRecordInsert(database, progressUpdates),

    saveUpdateChanges: prepareRowUpdate(database, progressUpdates),
  };
}
