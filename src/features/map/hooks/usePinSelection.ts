import type { FlaggedProject } from '@kosmark/domain';
import { useMemo, useState } from 'react';

export interface PinSelection {
  selectedProject: FlaggedProject | undefined;
  /** Every project at the selected coordinate, `selectedProject` included. */
  siteProjects: FlaggedProject[];
  /** Selects the first of `projectIds`. An empty list clears the selection. */
  selectSite: (projectIds: string[]) => void;
  selectProject: (projectId: string) => void;
}

export function usePinSelection(projects: FlaggedProject[]): PinSelection {
  const [siteProjectIds, setSiteProjectIds] = useState<string[]>([]);
  const [selectedProjectId, setSelectedProjectId] = useState<string>();
  const siteProjects = useMemo(
    () => projects.filter(project => siteProjectIds.includes(project.id)),
    [projects, siteProjectIds],
  );

  function selectSite(projectIds: string[]): void {
    setSiteProjectIds(projectIds);
    setSelectedProjectId(projectIds[0]);
  }

  return {
    selectedProject: siteProjects.find(project => project.id === selectedProjectId),
    siteProjects,
    selectSite,
    selectProject: setSelectedProjectId,
  };
}
