import type { Project } from '../projects/project';
import type { ProgressUpdate } from '../updates/progressUpdate';
import type { Role, User } from './user';

// These functions check role and assignment only. `isProjectClosed` is a separate check.

export type Actor = Pick<User, 'id' | 'role'>;
type Assignment = Pick<Project, 'assignedOfficerIds'>;

function isAssigned(actor: Actor, project: Assignment): boolean {
  return project.assignedOfficerIds.includes(actor.id);
}

export function canAdminister(actor: Actor): boolean {
  return actor.role === 'admin';
}

/** The office reviews updates, writes financial entries and removes project documents. */
export const OFFICE_ROLES: Role[] = ['reviewer', 'admin'];

export function isOfficeUser(actor: Actor): boolean {
  return OFFICE_ROLES.includes(actor.role);
}

export function canWrite(actor: Pick<User, 'role'>): boolean {
  return actor.role !== 'viewer';
}

export function canBeAssigned(user: Pick<User, 'role' | 'active'>): boolean {
  return user.active && canWrite(user);
}

export function canReadAllProjects(actor: Actor): boolean {
  return actor.role !== 'field';
}

export function canReadProject(actor: Actor, project: Assignment): boolean {
  return canReadAllProjects(actor) || isAssigned(actor, project);
}

export function canAddUpdate(actor: Actor, project: Assignment): boolean {
  return canWrite(actor) && isAssigned(actor, project);
}

/** Applies to project documents, hindrances and comments. */
export function canContributeToProject(actor: Actor, project: Assignment): boolean {
  return isOfficeUser(actor) || canAddUpdate(actor, project);
}

export function canReviewUpdate(actor: Actor, update: Pick<ProgressUpdate, 'authorId'>): boolean {
  return isOfficeUser(actor) && update.authorId !== actor.id;
}

/** Its author can correct a returned update once, if `canAddUpdate` also holds. */
export function canReplaceUpdate(
  actor: Actor,
  update: Pick<ProgressUpdate, 'authorId' | 'state' | 'replacedByUpdateId'>,
): boolean {
  return update.authorId === actor.id && update.state === 'returned' && !update.replacedByUpdateId;
}
