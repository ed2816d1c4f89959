import { isProjectClosed, type Project } from '@kosmark/domain';
import type { ListState } from '../../../shared/hooks';
import { useProjects } from '../../projects';

/** The user's projects that can be transferred. A closed project is read-only. */
export function useTransferableProjects(userId: string): ListState<Project> {
  const projects = useProjects();
  return {
    ...projects,
    items: projects.items.filter(
      project => project.assignedOfficerIds.includes(userId) && !isProjectClosed(project),
    ),
  };
}
