import type { Timestamp } from '../validation/fields';
import { countDaysBetween, formatTime, getCalendarDate, type CalendarDate } from './calendar';

const MONTH_ABBREVIATIONS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

interface DateParts {
  day: string;
  month: string;
  year: string;
}

/** `2027-01-08` gives `8`, `Jan` and `2027`. */
export function formatDateParts(date: CalendarDate): DateParts {
  return {
    day: String(Number(date.slice(8, 10))),
    month: MONTH_ABBREVIATIONS[Number(date.slice(5, 7)) - 1] ?? '',
    year: date.slice(0, 4),
  };
}

/** `8 Jan 2027` */
export function formatDate(date: CalendarDate): string {
  const { day, month, year } = formatDateParts(date);
  return `${day} ${month} ${year}`;
}

/** `8 Jan 2027, 09:32` */
export function formatDateTime(instant: Timestamp | number): string {
  return `${formatDate(getCalendarDate(instant))}, ${formatTime(instant)}`;
}

/** `today 09:32`, `yesterday 09:32` or `8 Jan 2027, 09:32` */
export function formatRelativeDateTime(instant: Timestamp | number, today: CalendarDate): string {
  switch (countDaysBetween(getCalendarDate(instant), today)) {
    case 0:
      return `today ${formatTime(instant)}`;
    case 1:
      return `yesterday ${formatTime(instant)}`;
    default:
      return formatDateTime(instant);
  }
}

/** 2026 gives `2026–27`. */
export function formatFinancialYear(startYear: number): string {
  return `${startYear}–${String(startYear + 1).slice(2)}`;
}
