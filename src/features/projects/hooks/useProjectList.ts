import {
  canReadAllProjects,
  filterProjects,
  type FlaggedProject,
  type ProjectFilter,
} from '@kosmark/domain';
import { useMemo, useState } from 'react';
import { useCurrentUser, type ListState } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { formatCount } from '../../../shared/ui';
import { useProjects } from './useProjects';

interface ProjectListViewModel {
  subtitle: string;
  allProjects: FlaggedProject[];
  matchingProjects: ListState<FlaggedProject>;
  filter: ProjectFilter;
  setFilter: (filter: ProjectFilter) => void;
  openProject: (projectId: string) => void;
}

export function useProjectList(): ProjectListViewModel {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const projects = useProjects();
  const [filter, setFilter] = useState<ProjectFilter>({});
  const items = useMemo(() => filterProjects(projects.items, filter), [projects.items, filter]);
  const projectCount = projects.items.length;

  return {
    subtitle: canReadAllProjects(user)
      ? `${formatCount(projectCount, 'project')} in the division`
      : `${projectCount} assigned to you`,
    allProjects: projects.items,
    matchingProjects: { ...projects, items },
    filter,
    setFilter,
    openProject: projectId => navigation.navigate('ProjectDetail', { projectId }),
  };
}
