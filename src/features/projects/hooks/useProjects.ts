import {
  addAttentionFlags,
  type CalendarDate,
  type FlaggedProject,
  type Project,
} from '@kosmark/domain';
import { orderBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useService, useSync, useToday, type ListState } from '../../../shared/hooks';
import { ProjectCache } from '../../../shared/infrastructure';

// One live change must not recompute the flags of thousands of projects.
const flaggedProjectCache = new WeakMap<Project, { date: CalendarDate; result: FlaggedProject }>();

function getFlaggedProject(project: Project, today: CalendarDate): FlaggedProject {
  const entry = flaggedProjectCache.get(project);
  if (entry?.date === today) {
    return entry.result;
  }
  const result = addAttentionFlags(project, today);
  flaggedProjectCache.set(project, { date: today, result });
  return result;
}

/** Every project that the user may read, most recently updated first. Works offline. */
export function useProjects(): ListState<FlaggedProject> {
  const projectsById = useStore(useService(ProjectCache).store, state => state.projectsById);
  const { isSyncing, lastSyncTime, runFullSync } = useSync();
  const today = useToday();
  const items = useMemo(
    () =>
      orderBy([...projectsById.values()], ['updatedAt'], ['desc']).map(project =>
        getFlaggedProject(project, today),
      ),
    [projectsById, today],
  );
  const hasData = lastSyncTime !== null || items.length > 0;
  const statusWithoutData = isSyncing ? 'loading' : 'error';
  return { items, status: hasData ? 'ready' : statusWithoutData, refetchData: runFullSync };
}

/** Undefined when the user may not read the project, or it has not arrived yet. */
export function useProject(projectId: string): FlaggedProject | undefined {
  const project = useStore(useService(ProjectCache).store, state =>
    state.projectsById.get(projectId),
  );
  const today = useToday();
  return project && getFlaggedProject(project, today);
}
