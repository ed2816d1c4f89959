import { sortBy } from 'es-toolkit/array';
import { z } from 'zod';
import { pageQuerySchema } from '../api/pagination';
import { calendarDateSchema, countDaysBetween, type CalendarDate } from '../dates/calendar';
import { idSchema, remarksSchema, timestampSchema } from '../validation/fields';
import type { RuleViolation } from '../validation/rules';

export const hindranceCauseSchema = z.enum([
  'land',
  'forest_clearance',
  'utility_shifting',
  'drawings',
  'funds',
  'contractor',
  'weather',
  'other',
]);
export type HindranceCause = z.infer<typeof hindranceCauseSchema>;

export const HINDRANCE_CAUSE_LABELS: Record<HindranceCause, string> = {
  land: 'Land',
  forest_clearance: 'Forest clearance',
  utility_shifting: 'Utility shifting',
  drawings: 'Drawings',
  funds: 'Funds',
  contractor: 'Contractor',
  weather: 'Weather',
  other: 'Other',
};

export const hindranceSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  cause: hindranceCauseSchema,
  startDate: z.string(),
  /** Null while the hindrance is open. */
  clearedDate: z.string().nullable(),
  remarks: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  createdAt: timestampSchema,
});
export type Hindrance = z.infer<typeof hindranceSchema>;

/** The dates must also satisfy `findHindranceViolations`. */
export const hindranceFieldsSchema = z.object({
  cause: hindranceCauseSchema,
  startDate: calendarDateSchema,
  clearedDate: calendarDateSchema.nullable(),
  remarks: remarksSchema,
});

export const createHindranceSchema = hindranceFieldsSchema.extend({
  id: idSchema,
  projectId: idSchema,
  clearedDate: hindranceFieldsSchema.shape.clearedDate.default(null),
});
export type CreateHindranceInput = z.infer<typeof createHindranceSchema>;

export const editHindranceSchema = hindranceFieldsSchema.partial();
export type EditHindranceInput = z.infer<typeof editHindranceSchema>;

export const hindranceListQuerySchema = pageQuerySchema.extend({ projectId: idSchema });

type HindrancePeriod = Pick<Hindrance, 'startDate' | 'clearedDate'>;

export function findHindranceViolations(
  { startDate, clearedDate }: HindrancePeriod,
  today: CalendarDate,
): RuleViolation[] {
  if (startDate > today) {
    return [{ rule: 'date_in_future', path: ['startDate'] }];
  }
  if (clearedDate !== null && clearedDate > today) {
    return [{ rule: 'date_in_future', path: ['clearedDate'] }];
  }
  if (clearedDate !== null && clearedDate < startDate) {
    return [{ rule: 'cleared_before_start', path: ['clearedDate'] }];
  }
  return [];
}

/**
 * Counts the days from each start date up to, but excluding, the cleared date or `today`.
 * A day under several hindrances counts once.
 */
export function countDaysLost(periods: HindrancePeriod[], today: CalendarDate): number {
  let dayCount = 0;
  let countedEndDate = '';
  for (const { startDate, clearedDate } of sortBy(periods, ['startDate'])) {
    const uncountedStartDate = startDate > countedEndDate ? startDate : countedEndDate;
    const endDate = clearedDate ?? today;
    if (endDate > uncountedStartDate) {
      dayCount += countDaysBetween(uncountedStartDate, endDate);
      countedEndDate = endDate;
    }
  }
  return dayCount;
}
