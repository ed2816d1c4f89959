import {
  canAddUpdate,
  canReplaceUpdate,
  isProjectClosed,
  type ProgressUpdate,
  type Project,
} from '@kosmark/domain';
import { useCurrentUser } from '../../../shared/hooks';
import { useProject } from '../../projects';

export function useCanAddUpdate(project: Project | undefined): boolean {
  const user = useCurrentUser();
  return project !== undefined && canAddUpdate(user, project) && !isProjectClosed(project);
}

export function useCanCorrectUpdate(update: ProgressUpdate): boolean {
  const user = useCurrentUser();
  return useCanAddUpdate(useProject(update.projectId)) && canReplaceUpdate(user, update);
}
