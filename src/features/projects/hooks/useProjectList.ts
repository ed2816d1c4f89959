import {
  filterProjects,
  indexProjectsForSearch,
  sortProjects,
  type FlaggedProject,
  type ProjectFilter,
} from '@kosmark/domain';
import { useEffect, useMemo, useState } from 'react';
import type { ListState } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { useProjects } from './useProjects';
import { useProjectSort, type ProjectSort } from './useProjectSort';

const NO_FILTER: ProjectFilter = {};

export interface ProjectListViewModel {
  /** The projects of `scope`, before the user's search and filters. */
  scopedProjects: FlaggedProject[];
  matchingProjects: ListState<FlaggedProject>;
  filter: ProjectFilter;
  sort: ProjectSort;
  setFilter: (filter: ProjectFilter) => void;
  openProject: (projectId: string) => void;
}

/** `scope` is a filter that the user cannot clear. */
export function useProjectList(scope: ProjectFilter = NO_FILTER): ProjectListViewModel {
  const navigation = useAppNavigation();
  const projects = useProjects();
  const sort = useProjectSort();
  const [filter, setFilter] = useState(NO_FILTER);
  // Sorting comes first, so that a keystroke only filters.
  const scopedProjects = useMemo(
    () => sortProjects(filterProjects(projects.items, scope), sort.sortOrder, sort.position),
    [projects.items, scope, sort.sortOrder, sort.position],
  );
  const items = useMemo(() => filterProjects(scopedProjects, filter), [scopedProjects, filter]);

  useEffect(() => indexProjectsForSearch(projects.items), [projects.items]);

  return {
    scopedProjects,
    matchingProjects: { ...projects, items },
    filter,
    sort,
    setFilter,
    openProject: projectId => navigation.navigate('ProjectDetail', { projectId }),
  };
}
