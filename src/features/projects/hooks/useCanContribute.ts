import { canContributeToProject, isProjectClosed, type Project } from '@kosmark/domain';
import { useCurrentUser } from '../../../shared/hooks';

/** Whether the user may add comments, documents and hindrances to `project` now. */
export function useCanContribute(project: Project): boolean {
  return canContributeToProject(useCurrentUser(), project) && !isProjectClosed(project);
}
