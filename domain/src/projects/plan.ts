import { z } from 'zod';
import { calendarDateSchema, countDaysBetween, type CalendarDate } from '../dates/calendar';
import { createTextSchema, percentageSchema } from '../validation/fields';
import type { RuleViolation } from '../validation/rules';

export const MAX_MILESTONE_COUNT = 20;

export const milestoneSchema = z.object({
  name: createTextSchema(100),
  date: calendarDateSchema,
  cumulativePct: percentageSchema,
});
export type Milestone = z.infer<typeof milestoneSchema>;

export interface Schedule {
  startDate: CalendarDate;
  targetDate: CalendarDate;
  /** In date order. */
  milestones: Milestone[];
}

export const progressPointSchema = z.object({ date: z.string(), pct: z.number() });
export type ProgressPoint = z.infer<typeof progressPointSchema>;

export function findScheduleViolations(schedule: Schedule): RuleViolation[] {
  const { startDate, targetDate, milestones } = schedule;
  if (targetDate < startDate) {
    return [{ rule: 'target_before_start', path: ['targetDate'] }];
  }
  return milestones.flatMap(({ date, cumulativePct }, index): RuleViolation[] => {
    const previous = milestones[index - 1];
    if (date < startDate || date > targetDate) {
      return [{ rule: 'milestone_outside_schedule', path: ['milestones', index, 'date'] }];
    }
    if (previous && date <= previous.date) {
      return [{ rule: 'milestone_date_order', path: ['milestones', index, 'date'] }];
    }
    if (previous && cumulativePct < previous.cumulativePct) {
      return [{ rule: 'milestone_pct_order', path: ['milestones', index, 'cumulativePct'] }];
    }
    return [];
  });
}

export function getPlanPoints({ startDate, targetDate, milestones }: Schedule): ProgressPoint[] {
  return [
    { date: startDate, pct: 0 },
    ...milestones.map(({ date, cumulativePct }) => ({ date, pct: cumulativePct })),
    { date: targetDate, pct: 100 },
  ];
}

/** Interpolates between the plan's points and rounds to a whole percentage. */
export function calculatePlannedPct(schedule: Schedule, date: CalendarDate): number {
  const points = getPlanPoints(schedule);
  const nextIndex = points.findIndex(point => point.date > date);
  const next = points[nextIndex];
  const previous = points[nextIndex - 1];
  if (!next) {
    return 100;
  }
  if (!previous) {
    return 0;
  }
  const fraction =
    countDaysBetween(previous.date, date) / countDaysBetween(previous.date, next.date);
  return Math.round(previous.pct + fraction * (next.pct - previous.pct));
}

export function findNextMilestone(milestones: Milestone[], physicalPct: number): Milestone | null {
  return milestones.find(milestone => milestone.cumulativePct > physicalPct) ?? null;
}
