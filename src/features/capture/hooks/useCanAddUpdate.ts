import { canAddUpdate, isProjectClosed, type Project } from '@kosmark/domain';
import { useCurrentUser } from '../../../shared/hooks';

export function useCanAddUpdate(project: Project | undefined): boolean {
  const user = useCurrentUser();
  return project !== undefined && canAddUpdate(user, project) && !isProjectClosed(project);
}
