import {
  addMonths,
  getCalendarMonth,
  type CalendarMonth,
  type ReportFormat,
} from '@kosmark/domain';
import { useState } from 'react';
import { useToday } from '../../../shared/hooks';
import { useProjects } from '../../projects';
import { createMonthlyReportRequest } from '../infrastructure/reportsApi';
import { useReportDownload, type ReportDestination } from './useReportDownload';

export interface MonthlyReportViewModel {
  /** False only once it is known that the user has no projects. */
  hasProjects: boolean;
  month: CalendarMonth;
  currentMonth: CalendarMonth;
  format: ReportFormat;
  /** Null unless a download is in progress. */
  pendingDestination: ReportDestination | null;
  error: unknown;
  setMonth: (month: CalendarMonth) => void;
  setFormat: (format: ReportFormat) => void;
  downloadReport: (destination: ReportDestination) => Promise<void>;
}

/** Starts at the last month that has ended, which is the one that the office reports on. */
export function useMonthlyReport(): MonthlyReportViewModel {
  const currentMonth = getCalendarMonth(useToday());
  const projects = useProjects();
  const download = useReportDownload();
  const [month, setMonth] = useState(addMonths(currentMonth, -1));
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const [lastDestination, setLastDestination] = useState<ReportDestination | null>(null);

  function downloadReport(destination: ReportDestination): Promise<void> {
    setLastDestination(destination);
    return download.runAction({ ...createMonthlyReportRequest({ month, format }), destination });
  }

  return {
    hasProjects: projects.status !== 'ready' || projects.items.length > 0,
    month,
    currentMonth,
    format,
    pendingDestination: download.isPending ? lastDestination : null,
    error: download.error,
    setMonth,
    setFormat,
    downloadReport,
  };
}
