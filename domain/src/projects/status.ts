import type { ProgressUpdate } from '../updates/progressUpdate';
import type { Project, ProjectStatus } from './project';

export const STATUS_TRANSITIONS = ['stall', 'resume', 'close', 'reopen'] as const;
export type StatusTransition = (typeof STATUS_TRANSITIONS)[number];

export function isProjectClosed(project: Pick<Project, 'status'>): boolean {
  return project.status === 'closed';
}

export function isProjectFinished(project: Pick<Project, 'status'>): boolean {
  return project.status === 'completed' || project.status === 'closed';
}

export function getStatusForPhysicalPct(physicalPct: number): ProjectStatus {
  if (physicalPct === 100) {
    return 'completed';
  }
  return physicalPct > 0 ? 'in_progress' : 'not_started';
}

/** Returns null when `transition` is not allowed from the project's status. */
export function getStatusAfterTransition(
  { status, physicalPct }: Pick<Project, 'status' | 'physicalPct'>,
  transition: StatusTransition,
): ProjectStatus | null {
  switch (transition) {
    case 'stall':
      return status === 'not_started' || status === 'in_progress' ? 'stalled' : null;
    case 'resume':
      return status === 'stalled' ? getStatusForPhysicalPct(physicalPct) : null;
    case 'close':
      return status === 'completed' ? 'closed' : null;
    case 'reopen':
      return status === 'closed' ? 'completed' : null;
  }
}

export function getStatusAfterApproval(
  project: Pick<Project, 'status' | 'physicalPct' | 'stalledAt'>,
  update: Pick<ProgressUpdate, 'physicalPct' | 'effectiveAt'>,
): ProjectStatus {
  if (update.physicalPct === 100 || project.status === 'not_started') {
    return getStatusForPhysicalPct(update.physicalPct);
  }
  if (project.status === 'stalled') {
    const isCapturedAfterStall =
      project.stalledAt !== null && update.effectiveAt > project.stalledAt;
    const hasProgressed = update.physicalPct > project.physicalPct;
    return isCapturedAfterStall && hasProgressed ? 'in_progress' : 'stalled';
  }
  return 'in_progress';
}
