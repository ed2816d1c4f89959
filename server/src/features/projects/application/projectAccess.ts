import {
  ApiError,
  canReadAllProjects,
  canReadProject,
  isProjectClosed,
  type Actor,
  type Project,
} from '@kosmark/domain';
import { createNotFoundError } from '../../../shared/errors/assertions';
import type { Stores, Transaction } from '../../../Stores';
import type { ProjectScope } from './ProjectStore';

export function getProjectScope(actor: Actor): ProjectScope {
  return canReadAllProjects(actor) ? {} : { officerId: actor.id };
}

function requireReadable(project: Project | null, actor: Actor, projectId: string): Project {
  if (!project || !canReadProject(actor, project)) {
    throw createNotFoundError('project', projectId);
  }
  return project;
}

export async function getReadableProject(
  stores: Stores,
  actor: Actor,
  projectId: string,
): Promise<Project> {
  return requireReadable(await stores.projects.findProject(projectId), actor, projectId);
}

/** Every write to a project or its records starts here, which serialises the project's writes. */
export async function lockReadableProject(
  transaction: Transaction,
  actor: Actor,
  projectId: string,
): Promise<Project> {
  return requireReadable(await transaction.projects.lockProject(projectId), actor, projectId);
}

export function assertProjectOpen(project: Project): void {
  if (isProjectClosed(project)) {
    throw new ApiError('project_closed', `Project ${project.id} is closed and read-only`);
  }
}
