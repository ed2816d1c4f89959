import { normalizeProjectCode, type UserReference } from '@kosmark/domain';
import { and, DrizzleQueryError, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { DatabaseError } from 'pg';
import type { Database } from '../../../shared/database/connection';
import { createKeyset } from '../../../shared/database/keyset';
import { projects, statusChanges } from '../../../shared/database/schema';
import { getScopeCondition } from '../../../shared/database/scopeConditions';
import { createDuplicateCodeError } from '../application/projectErrors';
import type { ProjectStore } from '../application/ProjectStore';

export const PROJECT_COLUMNS = {
  ...omit(getTableColumns(projects), ['normalizedCode']),
  assignedOfficers: sql<UserReference[]>`(
    select coalesce(json_agg(json_build_object('id', users.id, 'name', users.name)
      order by array_position(projects.assigned_officer_ids, users.id)), '[]')
    from users where users.id = any(projects.assigned_officer_ids))`,
};

const KEYSET = createKeyset(projects.updatedAt, projects.id, 'descending');
const ID_CONDITION = eq(projects.id, sql.placeholder('id'));

function throwCodeWriteError(error: unknown, code: string): never {
  const isDuplicateCode =
    error instanceof DrizzleQueryError &&
    error.cause instanceof DatabaseError &&
    error.cause.constraint === projects.normalizedCode.uniqueName;
  throw isDuplicateCode ? createDuplicateCodeError(code) : error;
}

export function createPostgresProjectStore(database: Database): ProjectStore {
  const selectById = database
    .select(PROJECT_COLUMNS)
    .from(projects)
    .where(ID_CONDITION)
    .prepare('select_project');
  const lockById = database
    .select(PROJECT_COLUMNS)
    .from(projects)
    .where(ID_CONDITION)
    .for('no key update')
    .prepare('lock_project');

  return {
    async findProject(id) {
      const [project] = await selectById.execute({ id });
      return project ?? null;
    },

    async lockProject(id) {
      const [project] = await lockById.execute({ id });
      return project ?? null;
    },

    listProjects: (filter, range) =>
      database
        .select(PROJECT_COLUMNS)
        .from(projects)
        .where(
          and(
            KEYSET.condition,
            getScopeCondition(filter),
            filter.ids && inArray(projects.id, filter.ids),
          ),
        )
        .orderBy(...KEYSET.order)
        .limit(KEYSET.limit)
        .execute({ ...KEYSET.getParameters(range), officerId: filter.officerId }),

    listVersions: scope =>
      database
        .select({ id: projects.id, version: projects.version })
        .from(projects)
        .where(getScopeCondition(scope))
        .orderBy(...KEYSET.order)
        .execute({ officerId: scope.officerId }),

    async insertProject(project) {
      await database
        .insert(projects)
        .values({ ...project, normalizedCode: normalizeProjectCode(project.code) })
        .catch((error: unknown) => throwCodeWriteError(error, project.code));
    },

    async updateProject(id, changes) {
      await database
        .update(projects)
        .set({ ...changes, normalizedCode: changes.code && normalizeProjectCode(changes.code) })
        .where(eq(projects.id, id))
        .catch((error: unknown) => throwCodeWriteError(error, changes.code ?? ''));
    },

    async insertStatusChange(change) {
      await database.insert(statusChanges).values(change);
    },
  };
}
