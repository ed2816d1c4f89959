import { calendarDateSchema, getCalendarDate, type CalendarDate } from '../dates/calendar';
import { convertDevanagariDigits } from '../validation/digits';
import { timestampInputSchema } from '../validation/fields';
import type { CellResult } from './importSummary';
import { getCellExcerpt, type Cell } from './sheet';

const MONTH_PATTERNS = [
  /^jan(uary)?$/,
  /^feb(ruary)?$/,
  /^mar(ch)?$/,
  /^apr(il)?$/,
  /^may$/,
  /^june?$/,
  /^july?$/,
  /^aug(ust)?$/,
  /^sep(t|tember)?$/,
  /^oct(ober)?$/,
  /^nov(ember)?$/,
  /^dec(ember)?$/,
];

const TIME_SUFFIX = /(,? |t)\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[ap]\.?m\.?)?$/;
const YEAR_FIRST = /^(\d{4}) (\d{1,2}) (\d{1,2})$/;
const MONTH_NAME_FIRST = /^([a-z]+) (\d{1,2}) (\d{4})$/;
const DAY_FIRST = /^(\d{1,2}) (\d{1,2}|[a-z]+) (\d{2}|\d{4})$/;
/** Days since 1900 or 1904, depending on the workbook, or a date without separators. */
const SERIAL_NUMBER = /^\d{5}(\.\d+)?$/;
/** The form that Excel converts to a date cell as it is typed. */
const CONVERTIBLE_DATE = /^\d{1,2}[/-]\d{1,2}[/-]\d{2,4}\b/;

interface DateParts {
  day: number;
  month: number;
  year: number;
  /** Day and month are numbers before the year, so their order is assumed to be day-first. */
  isOrderAssumed: boolean;
}

/** Returns 0 for an unknown name. */
function parseMonth(text: string): number {
  return Number(text) || MONTH_PATTERNS.findIndex(pattern => pattern.test(text)) + 1;
}

/** Two digits mean 1950 to 2049. */
function parseYear(text: string): number {
  const century = Number(text) < 50 ? 2000 : 1900;
  return text.length === 2 ? century + Number(text) : Number(text);
}

function splitDate(cell: Cell): DateParts | null {
  const text = convertDevanagariDigits(getCellExcerpt(cell))
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/[-–/., ]+/g, ' ')
    .trim();
  const dayFirstText = text.replace(YEAR_FIRST, '$3 $2 $1').replace(MONTH_NAME_FIRST, '$2 $1 $3');
  const [, day, month, year] = dayFirstText.match(DAY_FIRST) ?? [];
  if (!day || !month || !year) {
    return null;
  }
  return {
    day: Number(day),
    month: parseMonth(month),
    year: parseYear(year),
    isOrderAssumed: /^\d{1,2} \d/.test(text),
  };
}

function hasMonthFirst({ day, month, isOrderAssumed }: DateParts): boolean {
  return isOrderAssumed && day <= 12 && month > 12 && month <= 31;
}

/** True for a date such as `6/25/2022`, which has no day-first reading. */
export function isMonthFirstDate(cell: Cell): boolean {
  const parts = splitDate(cell);
  return parts !== null && hasMonthFirst(parts);
}

function hasDayAbove12(cell: Cell): boolean {
  return (splitDate(cell)?.day ?? 0) > 12;
}

/**
 * Excel in a month-first locale stores a typed `7/6/22` as 6 July and leaves `25/6/22` as text.
 * Returns such a text if all of `cells` fit that pattern.
 */
export function findUnconvertedDate(cells: Cell[]): Cell | undefined {
  const texts = cells.filter(cell => typeof cell === 'string' && CONVERTIBLE_DATE.test(cell));
  const dates = cells.filter(cell => typeof cell === 'object');
  return texts.every(hasDayAbove12) && !dates.some(hasDayAbove12) ? texts[0] : undefined;
}

export function canSwapDayAndMonth(cell: Cell): boolean {
  return typeof cell === 'object' && cell.getUTCDate() !== cell.getUTCMonth() + 1;
}

function validateDate(date: string): CellResult<CalendarDate> {
  return calendarDateSchema.safeParse(date).success
    ? { value: date }
    : { cause: 'date_impossible' };
}

/** With `monthFirstRowNumber`, the sheet has a month-first date, so `7/6/22` is ambiguous. */
export function parseDateCell(cell: Cell, monthFirstRowNumber?: number): CellResult<CalendarDate> {
  if (SERIAL_NUMBER.test(getCellExcerpt(cell))) {
    return { cause: 'date_serial' };
  }
  const parts = splitDate(cell);
  if (!parts) {
    const { data: timestamp } = timestampInputSchema.safeParse(cell);
    return timestamp ? validateDate(getCalendarDate(timestamp)) : { cause: 'date_format' };
  }
  if (hasMonthFirst(parts)) {
    return { cause: 'date_month_first' };
  }
  const { day, month, year, isOrderAssumed } = parts;
  if (monthFirstRowNumber && isOrderAssumed && day <= 12 && day !== month) {
    return { cause: 'date_ambiguous', relatedRowNumber: monthFirstRowNumber };
  }
  return validateDate([year, month, day].map(part => String(part).padStart(2, '0')).join('-'));
}
