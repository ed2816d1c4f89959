import { buildMonthlyReport } from '@kosmark/domain';
import type { ReportTask } from './application/ReportTask';
import { renderMonthlyPdf } from './rendering/monthly/renderMonthlyPdf';
import { renderMonthlyWorkbook } from './rendering/monthly/renderMonthlyWorkbook';
import { renderProjectPdf } from './rendering/project/renderProjectPdf';

const MONTHLY_RENDERERS = { pdf: renderMonthlyPdf, xlsx: renderMonthlyWorkbook };

export default function renderReport(task: ReportTask): Promise<Uint8Array> {
  if (task.kind === 'project') {
    return renderProjectPdf(task);
  }
  return MONTHLY_RENDERERS[task.format](buildMonthlyReport(task.records, task.period), task);
}
