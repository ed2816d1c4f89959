import { z } from 'zod';
import type { CalendarDate } from '../dates/calendar';
import { formatDate } from '../dates/dateFormats';
import { calendarMonthSchema, formatMonth } from './reportPeriod';

const reportFormatSchema = z.enum(['pdf', 'xlsx']);
export type ReportFormat = z.infer<typeof reportFormatSchema>;

export const MIME_BY_REPORT_FORMAT: Record<ReportFormat, string> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const monthlyReportQuerySchema = z.object({
  month: calendarMonthSchema,
  format: reportFormatSchema,
});
export type MonthlyReportQuery = z.infer<typeof monthlyReportQuerySchema>;

export function getMonthlyReportFileName({ month, format }: MonthlyReportQuery): string {
  return `Progress report ${formatMonth(month)}.${format}`;
}

/** The name omits the project's code, which can contain slashes. */
export function getProjectReportFileName(today: CalendarDate): string {
  return `Project report ${formatDate(today)}.pdf`;
}
