import { addDays, getCalendarDate, type CalendarDate } from '../dates/calendar';
import { calculateSpentAmount } from '../finance/financialEntry';
import type { Amount } from '../money/amount';
import { buildPhysicalHistory } from '../projects/progressHistory';
import { getStatusForPhysicalPct } from '../projects/status';
import type { ReportPeriod } from './reportPeriod';
import type { ReportApproval, ReportEntry, ReportStatusChange } from './reportRecords';

export interface PhysicalProgress {
  physicalPctLastMonth: number;
  physicalPctThisMonth: number;
}

export interface Spending {
  spentUpToLastMarch: Amount;
  /** Includes `spentThisMonth`. */
  spentThisYear: Amount;
  spentThisMonth: Amount;
  spentInAll: Amount;
}

export type StatusOnDate = Pick<ReportStatusChange, 'status' | 'remarks'>;

function getFinalPhysicalPct(approvals: ReportApproval[]): number {
  return buildPhysicalHistory(approvals).pop()?.pct ?? 0;
}

function isEffectiveBy(record: ReportApproval | ReportStatusChange, date: CalendarDate): boolean {
  return getCalendarDate(record.effectiveAt) <= date;
}

/** Opening progress that was imported during the month also counts as last month's. */
export function calculatePhysicalProgress(
  approvals: ReportApproval[],
  { startDate, endDate }: ReportPeriod,
): PhysicalProgress {
  const previousEndDate = addDays(startDate, -1);
  const closingApprovals = approvals.filter(approval => isEffectiveBy(approval, endDate));
  const openingApprovals = closingApprovals.filter(
    approval => approval.isImported || isEffectiveBy(approval, previousEndDate),
  );
  return {
    physicalPctLastMonth: getFinalPhysicalPct(openingApprovals),
    physicalPctThisMonth: getFinalPhysicalPct(closingApprovals),
  };
}

/** An imported opening balance counts in every figure except `spentThisMonth`. */
export function calculateSpending(allEntries: ReportEntry[], period: ReportPeriod): Spending {
  const entries = allEntries.filter(entry => entry.date <= period.endDate);
  const sumEntries = (predicate: (entry: ReportEntry) => boolean): Amount =>
    calculateSpentAmount(entries.filter(predicate));
  return {
    spentUpToLastMarch: sumEntries(entry => entry.date < period.financialYearStartDate),
    spentThisYear: sumEntries(entry => entry.date >= period.financialYearStartDate),
    spentThisMonth: sumEntries(entry => entry.date >= period.startDate && !entry.isImported),
    spentInAll: calculateSpentAmount(entries),
  };
}

/**
 * A stall or closure lasts until the date of the change that was entered next. Any other status
 * follows `physicalPct`, because a late approval can alter the past without adding a change.
 */
export function getStatusOnDate(
  changes: ReportStatusChange[],
  physicalPct: number,
  date: CalendarDate,
): StatusOnDate {
  const changesInForce = changes.filter((change, index) => {
    const nextChange = changes[index + 1];
    return isEffectiveBy(change, date) && !(nextChange && isEffectiveBy(nextChange, date));
  });
  // Only a complete project can be closed, and only an incomplete one can be stalled.
  const manualStatus = physicalPct === 100 ? 'closed' : 'stalled';
  const stallOrClosure = changesInForce.find(change => change.status === manualStatus);
  if (stallOrClosure) {
    return { status: stallOrClosure.status, remarks: stallOrClosure.remarks };
  }
  // An override to 0% leaves a started project in progress.
  if (physicalPct === 0 && changesInForce.some(change => change.status === 'in_progress')) {
    return { status: 'in_progress', remarks: null };
  }
  return { status: getStatusForPhysicalPct(physicalPct), remarks: null };
}
