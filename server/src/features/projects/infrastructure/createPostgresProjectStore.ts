import { normalizeProjectCode, type Project, type UserReference } from '@kosmark/domain';
import { and, DrizzleQueryError, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { DatabaseError } from 'pg';
import type { Database } from '../../../shared/database/connection';
import { createKeyset } from '../../../shared/database/keyset';
import {
  prepareRecordInsert,
  prepareRowsInsert,
  prepareRowUpdate,
} from '../../../shared/database/preparedWrites';
import { matchAnyValue } from '../../../shared/database/queryFragments';
import { projects, statusChanges } from '../../../shared/database/schema';
import { getScopeCondition, OFFICER_CONDITION } from '../../../shared/database/scopeConditions';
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
const IDS_CONDITION = matchAnyValue(projects.id, 'ids');

interface PreparedPageQuery {
  execute(parameters: Record<string, unknown>): Promise<Project[]>;
}

function throwCodeWriteError(error: unknown, code: string): never {
  const isDuplicateCode =
    error instanceof DrizzleQueryError &&
    error.cause instanceof DatabaseError &&
    error.cause.constraint === projects.normalizedCode.uniqueName;
  throw isDuplicateCode ? createDuplicateCodeError(code) : error;
}

function preparePageQuery(database: Database, name: string, conditions: SQL[]): PreparedPageQuery {
  return database
    .select(PROJECT_COLUMNS)
    .from(projects)
    .where(and(KEYSET.condition, ...conditions))
    .orderBy(...KEYSET.order)
    .limit(KEYSET.limit)
    .prepare(name);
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
  const selectPage = preparePageQuery(database, 'select_projects', []);
  const selectPageByIds = preparePageQuery(database, 'select_projects_by_ids', [IDS_CONDITION]);
  const selectOfficerPage = preparePageQuery(database, 'select_officer_projects', [
    OFFICER_CONDITION,
  ]);
  const selectOfficerPageByIds = preparePageQuery(database, 'select_officer_projects_by_ids', [
    OFFICER_CONDITION,
    IDS_CONDITION,
  ]);
  const insertRow = prepareRecordInsert(database, projects);
  const updateRow = prepareRowUpdate(database, projects);
  const insertStatusChanges = prepareRowsInsert(database, statusChanges);

  return {
    async findProject(id) {
      const [project] = await selectById.execute({ id });
      return project ?? null;
    },

    async lockProject(id) {
      const [project] = await lockById.execute({ id });
      return project ?? null;
    },

    listProjects({ officerId, ids }, range) {
      const parameters = { ...KEYSET.getParameters(range), officerId, ids };
      if (ids) {
        return (officerId ? selectOfficerPageByIds : selectPageByIds).execute(parameters);
      }
      return (officerId ? selectOfficerPage : selectPage).execute(parameters);
    },

    listVersions: scope =>
      database
        .select({ id: projects.id, version: projects.version })
        .from(projects)
        .where(getScopeCondition(scope))
        .orderBy(...KEYSET.order)
        .execute({ officerId: scope.officerId }),

    async insertProject(project) {
      const normalizedCode = normalizeProjectCode(project.code);
      await insertRow({ ...project, normalizedCode }).catch((error: unknown) =>
        throwCodeWriteError(error, project.code),
      );
    },

    async updateProject(id, changes) {
      const normalizedCode = changes.code && normalizeProjectCode(changes.code);
      await updateRow(id, { ...changes, normalizedCode }).catch((error: unknown) =>
        throwCodeWriteError(error, changes.code ?? ''),
      );
    },

    insertStatusChange: change => insertStatusChanges([change]),
  };
}
