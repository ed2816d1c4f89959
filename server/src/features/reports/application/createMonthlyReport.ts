import {
  getMonthlyReportFileName,
  getReportPeriod,
  type MonthlyReportQuery,
} from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import { getProjectScope } from '../../../shared/projectScope';
import type { ReportFile, ReportRenderer } from './ReportTask';

export async function createMonthlyReport(
  { stores, actor, now }: RequestContext,
  renderReport: ReportRenderer,
  query: MonthlyReportQuery,
): Promise<ReportFile> {
  const period = getReportPeriod(query.month);
  const content = await renderReport(async () => ({
    kind: 'monthly',
    requester: actor,
    createdAt: now,
    format: query.format,
    period,
    records: await stores.reports.readMonthlyRecords(getProjectScope(actor), period),
  }));
  return { fileName: getMonthlyReportFileName(query), format: query.format, content };
}
