import {
  getMonthlyReportFileName,
  getProjectReportFileName,
  type CalendarDate,
  type MonthlyReportQuery,
} from '@kosmark/domain';
import type { RemoteReport } from '../../../shared/infrastructure';

export interface ReportRequest extends RemoteReport {
  /** The name that users see. */
  fileName: string;
}

export function createMonthlyReportRequest(query: MonthlyReportQuery): ReportRequest {
  const { month, format } = query;
  return {
    url: `/reports/monthly?month=${month}&format=${format}`,
    format,
    fileName: getMonthlyReportFileName(query),
    cacheName: month,
  };
}

export function createProjectReportRequest(projectId: string, today: CalendarDate): ReportRequest {
  return {
    url: `/projects/${projectId}/report`,
    format: 'pdf',
    fileName: getProjectReportFileName(today),
    cacheName: projectId,
  };
}
