import { buildMonthlyReport } from '@kosmark/domain';
import type { ReportTask } from './application/ReportTask';
import { renderMonthlyPdf } from './rendering/monthly/renderMonthlyPdf';
import { renderProjectPdf } from './rendering/project/renderProjectPdf';

export default function renderPdfReport(task: ReportTask): Promise<Uint8Array> {
  if (task.kind === 'project') {
    return renderProjectPdf(task);
  }
  return renderMonthlyPdf(buildMonthlyReport(task.records, task.period), task);
}
