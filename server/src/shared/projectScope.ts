import { canReadAllProjects, type Actor } from '@kosmark/domain';

export interface ProjectScope {
  /** Restricts a query to the projects of this officer. Undefined selects every project. */
  officerId?: string;
}

export function getProjectScope(actor: Actor): ProjectScope {
  return canReadAllProjects(actor) ? {} : { officerId: actor.id };
}
