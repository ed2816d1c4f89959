import type { FlaggedProject } from '../projects/attentionFlags';
import type { ProjectStatus, WorkType } from '../projects/project';

/** A project must satisfy every criterion, and any one value of each. An empty criterion is ignored. */
export interface ProjectFilter {
  /** Every word must occur in the name or the code, in any order. */
  searchText?: string;
  statuses?: ProjectStatus[];
  workTypes?: WorkType[];
  officerIds?: string[];
}

function matchesAny<Value>(selectedValues: Value[] | undefined, projectValues: Value[]): boolean {
  return !selectedValues?.length || projectValues.some(value => selectedValues.includes(value));
}

export function filterProjects(
  projects: FlaggedProject[],
  filter: ProjectFilter,
): FlaggedProject[] {
  const searchWords = filter.searchText?.toLowerCase().match(/\S+/g) ?? [];
  return projects.filter(
    project =>
      searchWords.every(word => `${project.code} ${project.name}`.toLowerCase().includes(word)) &&
      matchesAny(filter.statuses, [project.status]) &&
      matchesAny(filter.workTypes, [project.workType]) &&
      matchesAny(filter.officerIds, project.assignedOfficerIds),
  );
}
