import { z } from 'zod';
import type { Timestamp } from '../validation/fields';
import { createRuleOptions } from '../validation/rules';

/** `YYYY-MM-DD`, so that strings sort by date. */
export type CalendarDate = string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

// Asia/Kolkata has no daylight saving, and Hermes has incomplete time zone support.
const KOLKATA_OFFSET_MS = 330 * MINUTE_MS;

export const calendarDateSchema = z.iso
  .date({ abort: true })
  .refine(
    date => date >= '1950-01-01' && date <= '2099-12-31',
    createRuleOptions('date_out_of_range'),
  );

export function createPastDateSchema(today: CalendarDate): typeof calendarDateSchema {
  return calendarDateSchema.refine(date => date <= today, createRuleOptions('date_in_future'));
}

function formatKolkataDateTime(instant: Timestamp | number): string {
  return new Date(new Date(instant).getTime() + KOLKATA_OFFSET_MS).toISOString();
}

/** Returns the date of `instant` in Asia/Kolkata. */
export function getCalendarDate(instant: Timestamp | number): CalendarDate {
  return formatKolkataDateTime(instant).slice(0, 10);
}

/** Returns `hh:mm` in Asia/Kolkata. */
export function formatTime(instant: Timestamp | number): string {
  return formatKolkataDateTime(instant).slice(11, 16);
}

/** Returns the instant at which `date` begins in Asia/Kolkata. */
export function getStartOfDay(date: CalendarDate): Timestamp {
  return new Date(Date.parse(date) - KOLKATA_OFFSET_MS).toISOString();
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(Date.parse(getStartOfDay(date)) + dayCount * DAY_MS);
}

/** Returns the year in which the April-to-March financial year of `date` starts. */
export function getFinancialYear(date: CalendarDate): number {
  const year = Number(date.slice(0, 4));
  return date.slice(5) >= '04-01' ? year : year - 1;
}
