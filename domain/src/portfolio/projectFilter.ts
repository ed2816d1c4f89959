import { getCoordinates } from '../geography/coordinates';
import type { HindranceCause } from '../hindrances/hindrance';
import type { AttentionFlag, FlaggedProject } from '../projects/attentionFlags';
import type { ProjectStatus, WorkType } from '../projects/project';
import { isProjectFinished } from '../projects/status';
import { searchProjects } from './projectSearch';

/** The properties by which projects are filtered and grouped. Null means no officer or contractor. */
export interface FacetValues {
  statuses: ProjectStatus;
  workTypes: WorkType;
  schemes: string;
  officerIds: string | null;
  contractors: string | null;
  attentionFlags: AttentionFlag;
  hindranceCauses: HindranceCause;
}
export type Facet = keyof FacetValues;

/** A project must satisfy every criterion, and any one value of each. An empty criterion is ignored. */
export type ProjectFilter = { [Name in Facet]?: FacetValues[Name][] } & {
  searchText?: string;
  isLocationMissing?: boolean;
};

/** The summary groups by these too, so each of its counts equals the length of the filtered list. */
export const FACET_SELECTORS: {
  [Name in Facet]: (project: FlaggedProject) => FacetValues[Name][];
} = {
  statuses: project => [project.status],
  workTypes: project => [project.workType],
  schemes: project => [project.scheme],
  officerIds: ({ assignedOfficerIds }) =>
    assignedOfficerIds.length > 0 ? assignedOfficerIds : [null],
  contractors: project => [project.contractor],
  attentionFlags: project => project.attentionFlags,
  hindranceCauses: project => (isProjectFinished(project) ? [] : project.openHindranceCauses),
};

const FACETS = Object.keys(FACET_SELECTORS) as Facet[];

/** Keeps the order of `projects`. */
export function filterProjects(
  projects: FlaggedProject[],
  filter: ProjectFilter,
): FlaggedProject[] {
  let matches = searchProjects(projects, filter.searchText ?? '');
  for (const facet of FACETS) {
    const selectedValues = new Set(filter[facet]);
    const isSelected = (value: string | null): boolean => selectedValues.has(value);
    if (selectedValues.size > 0) {
      matches = matches.filter(project => FACET_SELECTORS[facet](project).some(isSelected));
    }
  }
  return filter.isLocationMissing ? matches.filter(project => !getCoordinates(project)) : matches;
}
