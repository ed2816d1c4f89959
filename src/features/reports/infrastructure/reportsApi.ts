import {
  getMonthlyReportFileName,
  getProjectReportFileName,
  type CalendarDate,
  type MonthlyReportQuery,
  type ReportFormat,
} from '@kosmark/domain';

export interface ReportRequest {
  url: string;
  format: ReportFormat;
  /** The name that users see. */
  fileName: string;
  cacheFileName: string;
}

export function createMonthlyReportRequest(query: MonthlyReportQuery): ReportRequest {
  const { month, format } = query;
  return {
    url: `/reports/monthly?month=${month}&format=${format}`,
    format,
    fileName: getMonthlyReportFileName(query),
    cacheFileName: `${month}.${format}`,
  };
}

export function createProjectReportRequest(projectId: string, today: CalendarDate): ReportRequest {
  return {
    url: `/projects/${projectId}/report`,
    format: 'pdf',
    fileName: getProjectReportFileName(today),
    cacheFileName: `${projectId}.pdf`,
  };
}
