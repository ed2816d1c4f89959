import { buildProjectList, getFlaggedProject, type FlaggedProject } from '@kosmark/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useService, useSync, useToday, type ListState } from '../../../shared/hooks';
import { ProjectCache } from '../../../shared/infrastructure';

/** Every project that the user may read, most recently updated first. Works offline. */
export function useProjects(): ListState<FlaggedProject> {
  const projectsById = useStore(useService(ProjectCache).store, state => state.projectsById);
  const { isSyncing, lastSyncTime, runFullSync } = useSync();
  const today = useToday();
  const items = useMemo(
    () => buildProjectList(projectsById.values(), today),
    [projectsById, today],
  );
  const hasData = lastSyncTime !== null || items.length > 0;
  const statusWithoutData = isSyncing ? 'loading' : 'error';
  return { items, status: hasData ? 'ready' : statusWithoutData, refetchData: runFullSync };
}

/** Undefined when the user may not read the project, or it has not arrived yet. */
export function useProject(projectId: string | null | undefined): FlaggedProject | undefined {
  const project = useStore(useService(ProjectCache).store, state =>
    projectId ? state.projectsById.get(projectId) : undefined,
  );
  const today = useToday();
  return project && getFlaggedProject(project, today);
}
