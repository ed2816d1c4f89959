import { isProjectClosed, type Actor, type Project } from '@kosmark/domain';
import { useCurrentUser } from '../../../shared/hooks';

/**
 * Returns the message for a form whose project was closed, or whose user lost the permission, while
 * it was open. Returns null while the form can be saved. `project` is undefined for a new project.
 */
export function useWriteRefusal(
  project: Project | undefined,
  hasPermission: (actor: Actor, project: Project) => boolean,
): string | null {
  const user = useCurrentUser();
  if (!project) {
    return null;
  }
  if (!hasPermission(user, project)) {
    return 'Your role no longer allows this change.';
  }
  return isProjectClosed(project)
    ? 'This project has been closed. An administrator can reopen it.'
    : null;
}
