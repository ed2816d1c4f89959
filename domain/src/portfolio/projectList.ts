import type { CalendarDate } from '../dates/calendar';
import { addAttentionFlags, type FlaggedProject } from '../projects/attentionFlags';
import type { Project } from '../projects/project';
import { sortProjects } from './projectSort';

// One live change must not recompute the flags and search keys of thousands of projects.
const flaggedProjectCache = new WeakMap<Project, { date: CalendarDate; result: FlaggedProject }>();

/** Returns the same object for the same `project` object and date. */
export function getFlaggedProject(project: Project, today: CalendarDate): FlaggedProject {
  const entry = flaggedProjectCache.get(project);
  if (entry?.date === today) {
    return entry.result;
  }
  const result = addAttentionFlags(project, today);
  flaggedProjectCache.set(project, { date: today, result });
  return result;
}

/** Adds the attention flags and puts the most recently updated project first. */
export function buildProjectList(
  projects: Iterable<Project>,
  today: CalendarDate,
): FlaggedProject[] {
  const flaggedProjects = Array.from(projects, project => getFlaggedProject(project, today));
  return sortProjects(flaggedProjects, 'last_update');
}
