import { z } from 'zod';
import { getCalendarDate, type CalendarDate } from '../dates/calendar';
import { calculateSpentAmount, type FinancialEntry } from '../finance/financialEntry';
import type { Amount } from '../money/amount';
import { calculateFinancialPct } from '../money/arithmetic';
import type { ProgressUpdate } from '../updates/progressUpdate';
import { progressPointSchema, type ProgressPoint } from './plan';

/** Each series has one point for each date on which it has a record, in date order. */
export const progressHistorySchema = z.object({
  physical: z.array(progressPointSchema),
  financial: z.array(progressPointSchema),
});
export type ProgressHistory = z.infer<typeof progressHistorySchema>;

export type Approval = Pick<ProgressUpdate, 'physicalPct' | 'effectiveAt'>;
export type DatedEntry = Pick<FinancialEntry, 'date' | 'amount' | 'type'>;

function listDistinctDates(records: { date: CalendarDate }[]): CalendarDate[] {
  return [...new Set(records.map(record => record.date))].sort();
}

/**
 * The percentage on a date is that of the most recently approved update among those captured by
 * then, so `approvals` must be in the order of approval.
 */
export function buildPhysicalHistory(approvals: Approval[]): ProgressPoint[] {
  const newestFirst = approvals
    .map(approval => ({ date: getCalendarDate(approval.effectiveAt), pct: approval.physicalPct }))
    .reverse();
  return listDistinctDates(newestFirst).map(date => ({
    date,
    pct: newestFirst.find(point => point.date <= date)?.pct ?? 0,
  }));
}

export function buildFinancialHistory(
  entries: DatedEntry[],
  sanctionedCost: Amount,
): ProgressPoint[] {
  return listDistinctDates(entries).map(date => {
    const spentAmount = calculateSpentAmount(entries.filter(entry => entry.date <= date));
    return { date, pct: calculateFinancialPct(spentAmount, sanctionedCost) };
  });
}
