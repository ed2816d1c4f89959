import {
  addDays,
  getStartOfDay,
  REPORT_PROJECT_FIELDS,
  type ReportApproval,
  type ReportEntry,
  type ReportPeriod,
} from '@kosmark/domain';
import { and, eq, isNull, lt, lte, max, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Database } from '../../../shared/database/connection';
import {
  financialEntries,
  hindrances,
  progressUpdates,
  projects,
  statusChanges,
} from '../../../shared/database/schema';
import {
  getRecordScopeCondition,
  getScopeCondition,
} from '../../../shared/database/scopeConditions';
import type { ProjectScope } from '../../../shared/projectScope';
import { PROJECT_COLUMNS } from '../../projects';
import type { ReportStore } from '../application/ReportStore';

/** Keeps a project's last approval from before the month and its last one from within it. */
function selectLatestApprovals(
  database: Database,
  scope: ProjectScope,
  period: ReportPeriod,
): Promise<ReportApproval[]> {
  const { projectId, physicalPct, effectiveAt, isImported, reviewedAt, state } = progressUpdates;
  const latestApprovalTimes = database
    .select({ projectId, reviewedAt: max(reviewedAt) })
    .from(progressUpdates)
    .where(
      and(
        eq(state, 'approved'),
        lt(effectiveAt, getStartOfDay(addDays(period.endDate, 1))),
        getRecordScopeCondition(scope, projectId),
      ),
    )
    .groupBy(projectId, isImported, lt(effectiveAt, getStartOfDay(period.startDate)));
  return database
    .select({ projectId, physicalPct, effectiveAt, isImported })
    .from(progressUpdates)
    .where(and(eq(state, 'approved'), sql`(${projectId}, ${reviewedAt}) in ${latestApprovalTimes}`))
    .orderBy(reviewedAt)
    .execute({ ...scope });
}

/** Sums a project's entries of one type for earlier years, earlier months and the month itself. */
function selectEntrySums(
  database: Database,
  scope: ProjectScope,
  period: ReportPeriod,
): Promise<ReportEntry[]> {
  const { projectId, type, isImported, date, amount, deletedAt } = financialEntries;
  return database
    .select({
      projectId,
      type,
      isImported,
      date: sql<string>`max(${date})`,
      amount: sql<string>`sum(${amount})`,
    })
    .from(financialEntries)
    .where(
      and(isNull(deletedAt), lte(date, period.endDate), getRecordScopeCondition(scope, projectId)),
    )
    .groupBy(
      projectId,
      type,
      isImported,
      lt(date, period.financialYearStartDate),
      lt(date, period.startDate),
    )
    .execute({ ...scope });
}

export function createPostgresReportStore(database: Database): ReportStore {
  return {
    // The queries run in sequence, so a report takes one connection from the pool at a time.
    readMonthlyRecords: async (scope, period) => ({
      projects: await database
        .select(pick(PROJECT_COLUMNS, REPORT_PROJECT_FIELDS))
        .from(projects)
        .where(getScopeCondition(scope))
        .execute({ ...scope }),
      approvals: await selectLatestApprovals(database, scope, period),
      entries: await selectEntrySums(database, scope, period),
      statusChanges: await database
        .select()
        .from(statusChanges)
        .where(getRecordScopeCondition(scope, statusChanges.projectId))
        .orderBy(statusChanges.id)
        .execute({ ...scope }),
      hindrances: await database
        .select()
        .from(hindrances)
        .where(getRecordScopeCondition(scope, hindrances.projectId))
        .orderBy(hindrances.startDate, hindrances.id)
        .execute({ ...scope }),
    }),
  };
}
