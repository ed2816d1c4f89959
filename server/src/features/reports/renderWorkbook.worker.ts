import { buildMonthlyReport } from '@kosmark/domain';
import type { MonthlyReportTask } from './application/ReportTask';
import { renderMonthlyWorkbook } from './rendering/monthly/renderMonthlyWorkbook';

export default function renderWorkbook(task: MonthlyReportTask): Uint8Array {
  return renderMonthlyWorkbook(buildMonthlyReport(task.records, task.period), task);
}
