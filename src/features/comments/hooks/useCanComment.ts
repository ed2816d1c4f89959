import { canContributeToProject, isProjectClosed, type Project } from '@kosmark/domain';
import { useCurrentUser } from '../../../shared/hooks';

export function useCanComment(project: Project): boolean {
  return canContributeToProject(useCurrentUser(), project) && !isProjectClosed(project);
}
