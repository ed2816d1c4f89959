import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { ProjectScope } from '../projectScope';
import { projects } from './schema';

export const OFFICER_CONDITION = sql`${projects.assignedOfficerIds} @> array[${sql.placeholder('officerId')}::uuid]`;

/** The condition on `projects` takes the placeholder `officerId`. */
export function getScopeCondition(scope: ProjectScope): SQL | undefined {
  return scope.officerId ? OFFICER_CONDITION : undefined;
}

/** As `getScopeCondition`, for a table whose rows belong to projects. */
export function getRecordScopeCondition(
  scope: ProjectScope,
  projectIdColumn: PgColumn,
): SQL | undefined {
  return scope.officerId
    ? sql`${projectIdColumn} in (select ${projects.id} from ${projects} where ${OFFICER_CONDITION})`
    : undefined;
}
