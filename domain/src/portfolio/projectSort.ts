import { partition } from 'es-toolkit/array';
import type { Coordinates } from '../geography/coordinates';
import { calculateDistanceToSite } from '../geography/distance';
import type { Project } from '../projects/project';
import { isProjectFinished } from '../projects/status';
import { convertToPaise } from './paise';
import { sortByKey } from './sortByKey';

export type ProjectSortOrder = 'last_update' | 'target_date' | 'cost' | 'distance';

/** Finished works come last, because their target dates need no action. */
function sortByTargetDate<Item extends Project>(projects: Item[]): Item[] {
  const earliestFirst = sortByKey(projects, 'ascending', project => project.targetDate);
  const [finishedProjects, unfinishedProjects] = partition(earliestFirst, isProjectFinished);
  return [...unfinishedProjects, ...finishedProjects];
}

/** Sites without a location come last. */
function sortByDistance<Item extends Project>(projects: Item[], position: Coordinates): Item[] {
  return sortByKey(
    projects,
    'ascending',
    project => calculateDistanceToSite(position, project) ?? Infinity,
  );
}

/** Ties keep their order. Without `position`, so does a sort by distance. */
export function sortProjects<Item extends Project>(
  projects: Item[],
  sortOrder: ProjectSortOrder,
  position: Coordinates | null = null,
): Item[] {
  switch (sortOrder) {
    case 'last_update':
      return sortByKey(projects, 'descending', project => project.updatedAt);
    case 'target_date':
      return sortByTargetDate(projects);
    case 'cost':
      return sortByKey(projects, 'descending', project => convertToPaise(project.sanctionedCost));
    case 'distance':
      return position ? sortByDistance(projects, position) : projects;
  }
}
