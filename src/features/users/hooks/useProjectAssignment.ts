import {
  filterProjects,
  isProjectClosed,
  type FlaggedProject,
  type ProjectFilter,
} from '@kosmark/domain';
import { difference, intersection, union, xor } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { useApiMutation, type ActionState, type ListState } from '../../../shared/hooks';
import { formatCount, useFormExit } from '../../../shared/ui';
import { useProjects } from '../../projects';
import { assignProjects } from '../infrastructure/usersApi';
import { useUserName } from './useUsers';

interface ProjectAssignmentViewModel {
  officerName: string;
  /** The open projects that the user is not assigned to, before the search and filters. */
  candidates: FlaggedProject[];
  matchingProjects: ListState<FlaggedProject>;
  filter: ProjectFilter;
  /** Includes the selected projects that `filter` hides. */
  selectedIds: string[];
  isEveryMatchSelected: boolean;
  mutation: ActionState;
  setFilter: (filter: ProjectFilter) => void;
  toggleProject: (projectId: string) => void;
  toggleMatchingProjects: () => void;
  submitForm: () => Promise<void>;
}

function listIds(projects: FlaggedProject[]): string[] {
  return projects.map(project => project.id);
}

export function useProjectAssignment(userId: string): ProjectAssignmentViewModel {
  const officerName = useUserName(userId);
  const projects = useProjects();
  const [filter, setFilter] = useState<ProjectFilter>({});
  const [checkedIds, setCheckedIds] = useState<string[]>([]);

  const candidates = useMemo(
    () =>
      projects.items.filter(
        project => !isProjectClosed(project) && !project.assignedOfficerIds.includes(userId),
      ),
    [projects.items, userId],
  );
  const items = useMemo(() => filterProjects(candidates, filter), [candidates, filter]);
  const matchingIds = listIds(items);
  // A checked project stops being a candidate if someone closes it meanwhile.
  const selectedIds = intersection(checkedIds, listIds(candidates));
  const isEveryMatchSelected = difference(matchingIds, selectedIds).length === 0;

  const closeForm = useFormExit(selectedIds.length > 0);
  const mutation = useApiMutation({
    sendRequest: (api, projectIds: string[]) => assignProjects(api, userId, { projectIds }),
    change: selectedIds.map(id => ({ entity: 'project', id })),
    onSuccess: (_result, projectIds) =>
      closeForm(`${formatCount(projectIds.length, 'project')} assigned to ${officerName}`),
  });

  return {
    officerName,
    candidates,
    matchingProjects: { ...projects, items },
    filter,
    selectedIds,
    isEveryMatchSelected,
    mutation,
    setFilter,
    toggleProject: projectId => setCheckedIds(xor(selectedIds, [projectId])),
    toggleMatchingProjects: () =>
      setCheckedIds(
        isEveryMatchSelected
          ? difference(selectedIds, matchingIds)
          : union(selectedIds, matchingIds),
      ),
    submitForm: () => mutation.runAction(selectedIds),
  };
}
