import { z } from 'zod';
import {
  addDays,
  calendarDateSchema,
  getFinancialYear,
  type CalendarDate,
} from '../dates/calendar';
import { createRuleOptions } from '../validation/rules';

/** `YYYY-MM`, so that strings sort by month. */
export type CalendarMonth = string;

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const calendarMonthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, { error: 'must have the format YYYY-MM', abort: true })
  .refine(
    month => calendarDateSchema.safeParse(`${month}-01`).success,
    createRuleOptions('date_out_of_range'),
  );

export function getCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getCalendarMonth(firstDay.toISOString());
}

/** April of `startYear` to the following March. */
export function listFinancialYearMonths(startYear: number): CalendarMonth[] {
  return MONTH_NAMES.map((_name, index) => addMonths(`${startYear}-04`, index));
}

/** `December 2026` */
export function formatMonth(month: CalendarMonth): string {
  return `${MONTH_NAMES[Number(month.slice(5)) - 1]} ${month.slice(0, 4)}`;
}

export interface ReportPeriod {
  month: CalendarMonth;
  startDate: CalendarDate;
  /** The last day of the month. */
  endDate: CalendarDate;
  financialYearStartDate: CalendarDate;
}

export function getReportPeriod(month: CalendarMonth): ReportPeriod {
  const startDate = `${month}-01`;
  return {
    month,
    startDate,
    endDate: addDays(`${addMonths(month, 1)}-01`, -1),
    financialYearStartDate: `${getFinancialYear(startDate)}-04-01`,
  };
}

/** Returns the last day of the month, or `today` while the month has not ended. */
export function getAsOfDate({ endDate }: ReportPeriod, today: CalendarDate): CalendarDate {
  return endDate < today ? endDate : today;
}
