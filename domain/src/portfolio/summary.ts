import { hindranceCauseSchema, type HindranceCause } from '../hindrances/hindrance';
import {
  attentionFlagSchema,
  type AttentionFlag,
  type FlaggedProject,
} from '../projects/attentionFlags';
import { projectStatusSchema, WORK_TYPE_LABELS, type ProjectStatus } from '../projects/project';
import { convertToPaise } from './paise';
import { FACET_SELECTORS, type Facet, type FacetValues, type ProjectFilter } from './projectFilter';
import { calculateProjectTotals, type ProjectTotals } from './projectTotals';
import { sortByKey } from './sortByKey';

export type BreakdownDimension = 'scheme' | 'workType' | 'officer' | 'contractor';

interface ProjectCount<Value> {
  value: Value;
  projectCount: number;
}

export interface BreakdownGroup extends ProjectTotals {
  id: string;
  label: string;
  /** Selects the group's projects. */
  filter: ProjectFilter;
}

export interface PortfolioSummary {
  totals: ProjectTotals;
  statusCounts: ProjectCount<ProjectStatus>[];
  attentionCounts: ProjectCount<AttentionFlag>[];
  /** Only the causes of open hindrances, the most frequent first. */
  hindranceCounts: ProjectCount<HindranceCause>[];
}

function groupByFacet<Name extends Facet>(
  projects: FlaggedProject[],
  facet: Name,
): Map<FacetValues[Name], FlaggedProject[]> {
  const groups = new Map<FacetValues[Name], FlaggedProject[]>();
  for (const project of projects) {
    for (const value of FACET_SELECTORS[facet](project)) {
      const group = groups.get(value);
      if (group) {
        group.push(project);
      } else {
        groups.set(value, [project]);
      }
    }
  }
  return groups;
}

function countByFacet<Name extends Facet>(
  projects: FlaggedProject[],
  facet: Name,
  values: FacetValues[Name][],
): ProjectCount<FacetValues[Name]>[] {
  const groups = groupByFacet(projects, facet);
  return values.map(value => ({ value, projectCount: groups.get(value)?.length ?? 0 }));
}

function sumByFacet<Name extends Facet>(
  projects: FlaggedProject[],
  facet: Name,
  getLabel: (value: FacetValues[Name], group: FlaggedProject[]) => string,
): BreakdownGroup[] {
  const groups = Array.from(groupByFacet(projects, facet), ([value, group]) => ({
    id: JSON.stringify([facet, value]),
    label: getLabel(value, group),
    filter: { [facet]: [value] },
    ...calculateProjectTotals(group),
  }));
  return sortByKey(groups, 'descending', group => convertToPaise(group.sanctionedCost));
}

function getOfficerLabel(officerId: string | null, [project]: FlaggedProject[]): string {
  const officer = project?.assignedOfficers.find(({ id }) => id === officerId);
  return officer?.name ?? 'No officer assigned';
}

export function summarizePortfolio(projects: FlaggedProject[]): PortfolioSummary {
  return {
    totals: calculateProjectTotals(projects),
    statusCounts: countByFacet(projects, 'statuses', projectStatusSchema.options),
    attentionCounts: countByFacet(projects, 'attentionFlags', attentionFlagSchema.options),
    hindranceCounts: countByFacet(projects, 'hindranceCauses', hindranceCauseSchema.options)
      .filter(({ projectCount }) => projectCount > 0)
      .sort((left, right) => right.projectCount - left.projectCount),
  };
}

/** The largest sanctioned cost comes first. A project counts in full for each of its officers. */
export function buildBreakdown(
  projects: FlaggedProject[],
  dimension: BreakdownDimension,
): BreakdownGroup[] {
  switch (dimension) {
    case 'scheme':
      return sumByFacet(projects, 'schemes', scheme => scheme);
    case 'workType':
      return sumByFacet(projects, 'workTypes', workType => WORK_TYPE_LABELS[workType]);
    case 'officer':
      return sumByFacet(projects, 'officerIds', getOfficerLabel);
    case 'contractor':
      return sumByFacet(projects, 'contractors', name => name ?? 'No contractor');
  }
}
