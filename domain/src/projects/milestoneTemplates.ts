import { addDays, countDaysBetween, type CalendarDate } from '../dates/calendar';
import type { Milestone } from './plan';
import type { WorkType } from './project';

type Stage = [name: string, elapsedTimePct: number, cumulativePct: number];

const STAGES_BY_WORK_TYPE: Record<WorkType, Stage[]> = {
  road: [
    ['Earthwork and cross drainage', 25, 15],
    ['Granular sub-base', 45, 35],
    ['Wet mix macadam', 65, 60],
    ['Bituminous surfacing', 90, 92],
  ],
  bridge: [
    ['Foundations', 30, 25],
    ['Piers and abutments', 55, 50],
    ['Superstructure', 80, 82],
    ['Approaches and railings', 93, 95],
  ],
  building: [
    ['Foundation and plinth', 20, 18],
    ['Frame and roof slab', 50, 50],
    ['Masonry and plaster', 72, 72],
    ['Services and finishing', 93, 95],
  ],
  drainage: [
    ['Excavation', 20, 15],
    ['Bed concrete', 40, 35],
    ['Side walls', 72, 75],
    ['Cover slabs and outfall', 92, 95],
  ],
  other: [
    ['First stage', 25, 20],
    ['Second stage', 50, 45],
    ['Third stage', 75, 75],
  ],
};

/** Spreads the usual stages over the schedule. Of stages that fall on one date, the last is kept. */
export function createTemplateMilestones(
  workType: WorkType,
  startDate: CalendarDate,
  targetDate: CalendarDate,
): Milestone[] {
  const durationDays = countDaysBetween(startDate, targetDate);
  const milestones = STAGES_BY_WORK_TYPE[workType].map(([name, elapsedTimePct, cumulativePct]) => ({
    name,
    date: addDays(startDate, Math.round((durationDays * elapsedTimePct) / 100)),
    cumulativePct,
  }));
  return milestones.filter((milestone, index) => milestone.date !== milestones[index + 1]?.date);
}
