import {
  addDays,
  canReadAllProjects,
  formatDate,
  formatFinancialYear,
  formatMonth,
  getAsOfDate,
  getCalendarDate,
  getFinancialYear,
  type ReportPeriod,
} from '@kosmark/domain';
import type { ReportOrigin } from '../../application/ReportTask';

export const NO_WORKS_MESSAGE = 'There are no works to report for this month.';

export function formatTitle({ month }: ReportPeriod): string {
  return `Monthly progress report, ${formatMonth(month)}`;
}

function formatWorkCount(workCount: number): string {
  return workCount === 1 ? '1 work' : `${workCount} works`;
}

export function formatSubtotalLabel(workCount: number): string {
  return `Subtotal, ${formatWorkCount(workCount)}`;
}

export function formatGrandTotalLabel(workCount: number): string {
  return `Grand total, ${formatWorkCount(workCount)}`;
}

export function listSubtitles(period: ReportPeriod, origin: ReportOrigin): string[] {
  const { requester, createdAt } = origin;
  const asOfDate = getAsOfDate(period, getCalendarDate(createdAt));
  const qualifier = asOfDate < period.endDate ? ' (the month has not ended)' : '';
  return [
    canReadAllProjects(requester)
      ? 'All works of the division'
      : `Works assigned to ${requester.name}`,
    `Position as on ${formatDate(asOfDate)}${qualifier} · Amounts in ₹ lakh`,
  ];
}

export function listNotes({ financialYearStartDate }: ReportPeriod): string[] {
  const lastMarchEnd = formatDate(addDays(financialYearStartDate, -1));
  const financialYear = formatFinancialYear(getFinancialYear(financialYearStartDate));
  return [
    'Revised cost is the sanction in force, and repeats the original cost where there is no revised sanction. Financial % is measured against it and stops at 100.',
    'Physical % counts approved updates by the date of the site visit. Totals weight it by revised cost.',
    `Spending is net of deductions. Last March is ${lastMarchEnd}; this year is ${financialYear} and includes this month.`,
    "Opening figures from an imported register count in the totals, but not as a month's own progress or spending.",
  ];
}
