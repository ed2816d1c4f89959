import {
  ApiError,
  canReadProject,
  isProjectClosed,
  type Actor,
  type Entity,
  type Project,
} from '@kosmark/domain';
import { createNotFoundError } from '../../../shared/errors/assertions';
import { getProjectScope, type ProjectScope } from '../../../shared/projectScope';
import type { Stores, Transaction } from '../../../Stores';

interface RecordLookup<ProjectRecord> {
  entity: Entity;
  id: string;
  findRecord: (id: string) => Promise<ProjectRecord | null>;
}

/** The error names `requestedEntity`, and is the same as for a record that does not exist. */
function requireReadableProject(
  project: Project | null,
  actor: Actor,
  requestedEntity: Entity,
  requestedId: string,
): Project {
  if (!project || !canReadProject(actor, project)) {
    throw createNotFoundError(requestedEntity, requestedId);
  }
  return project;
}

export async function getReadableProject(
  stores: Stores,
  actor: Actor,
  projectId: string,
): Promise<Project> {
  return requireReadableProject(
    await stores.projects.findProject(projectId),
    actor,
    'project',
    projectId,
  );
}

/** Every write to a project or its records takes this lock, which serialises the project's writes. */
export async function lockReadableProject(
  transaction: Transaction,
  actor: Actor,
  projectId: string,
): Promise<Project> {
  const project = await transaction.projects.lockProject(projectId);
  return requireReadableProject(project, actor, 'project', projectId);
}

/** Locks the project of a record, and returns the record as it is under that lock. */
export async function lockReadableRecord<ProjectRecord extends { projectId: string | null }>(
  transaction: Transaction,
  actor: Actor,
  { entity, id, findRecord }: RecordLookup<ProjectRecord>,
): Promise<{ project: Project; record: ProjectRecord }> {
  const projectId = (await findRecord(id))?.projectId;
  const lockedProject = projectId ? await transaction.projects.lockProject(projectId) : null;
  const project = requireReadableProject(lockedProject, actor, entity, id);
  // Another transaction can change the record while this one waits for the lock.
  const record = await findRecord(id);
  if (!record) {
    throw createNotFoundError(entity, id);
  }
  return { project, record };
}

export async function isProjectReadable(
  stores: Stores,
  actor: Actor,
  projectId: string,
): Promise<boolean> {
  const project = await stores.projects.findProject(projectId);
  return project !== null && canReadProject(actor, project);
}

/** The scope of a list with an optional `projectId` filter. An unreadable project is `not_found`. */
export async function getListScope(
  stores: Stores,
  actor: Actor,
  projectId: string | undefined,
): Promise<ProjectScope & { projectId?: string }> {
  if (!projectId) {
    return getProjectScope(actor);
  }
  await getReadableProject(stores, actor, projectId);
  return { projectId };
}

export function assertProjectOpen(project: Project): void {
  if (isProjectClosed(project)) {
    throw new ApiError('project_closed', `Project ${project.id} is closed and read-only`);
  }
}
