import { z } from 'zod';
import { countDaysBetween, getCalendarDate, type CalendarDate } from '../dates/calendar';
import { compareAmounts } from '../money/arithmetic';
import { calculatePlannedPct } from './plan';
import { projectSchema, type Project } from './project';
import { isProjectFinished } from './status';

const BEHIND_SCHEDULE_POINTS = 10;
const SPENDING_AHEAD_POINTS = 20;
const MAX_DAYS_WITHOUT_UPDATE = 30;

/** In order of severity. */
export const attentionFlagSchema = z.enum([
  'overdue',
  'over_budget',
  'behind_schedule',
  'spending_ahead',
  'no_recent_update',
]);
export type AttentionFlag = z.infer<typeof attentionFlagSchema>;

export const ATTENTION_FLAG_LABELS: Record<AttentionFlag, string> = {
  overdue: 'Overdue',
  over_budget: 'Over budget',
  behind_schedule: 'Behind schedule',
  spending_ahead: 'Spending ahead',
  no_recent_update: `No update for ${MAX_DAYS_WITHOUT_UPDATE} days`,
};

/** The flags depend on the date, so they are computed on every read and never stored. */
export const flaggedProjectSchema = projectSchema.extend({
  attentionFlags: z.array(attentionFlagSchema),
});
export type FlaggedProject = z.infer<typeof flaggedProjectSchema>;

export function isOverBudget(
  project: Pick<Project, 'financialPct' | 'spentAmount' | 'sanctionedCost'>,
): boolean {
  // `financialPct` is rounded, so it only rules projects out, which saves the decimal comparison.
  return (
    project.financialPct >= 100 && compareAmounts(project.spentAmount, project.sanctionedCost) > 0
  );
}

/** Counts from the start date for a project without updates. */
function countDaysWithoutUpdate(project: Project, today: CalendarDate): number {
  const { lastProgressAt, startDate } = project;
  return countDaysBetween(lastProgressAt ? getCalendarDate(lastProgressAt) : startDate, today);
}

export function getAttentionFlags(project: Project, today: CalendarDate): AttentionFlag[] {
  if (isProjectFinished(project)) {
    return isOverBudget(project) ? ['over_budget'] : [];
  }
  const { physicalPct, financialPct } = project;
  const conditions: Record<AttentionFlag, boolean> = {
    overdue: project.targetDate < today,
    over_budget: isOverBudget(project),
    behind_schedule: calculatePlannedPct(project, today) >= physicalPct + BEHIND_SCHEDULE_POINTS,
    spending_ahead: financialPct >= physicalPct + SPENDING_AHEAD_POINTS,
    no_recent_update: countDaysWithoutUpdate(project, today) >= MAX_DAYS_WITHOUT_UPDATE,
  };
  return attentionFlagSchema.options.filter(flag => conditions[flag]);
}

export function addAttentionFlags(project: Project, today: CalendarDate): FlaggedProject {
  return { ...project, attentionFlags: getAttentionFlags(project, today) };
}
