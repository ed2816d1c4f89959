import { addAttentionFlags, getCalendarDate, getProjectReportFileName } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import type { PageRange } from '../../../shared/pagination';
import { getReadableProject } from '../../projects';
import { loadLatestPhotos } from './loadLatestPhotos';
import type { ReportFile, ReportRenderer } from './ReportTask';

const ALL_ROWS: PageRange = { after: null, limit: Number.MAX_SAFE_INTEGER };

export async function createProjectReport(
  context: RequestContext,
  renderReport: ReportRenderer,
  projectId: string,
): Promise<ReportFile> {
  const { stores, actor, now } = context;
  const today = getCalendarDate(now);
  // An unreadable project is rejected before the request waits for a thread.
  await getReadableProject(stores, actor, projectId);
  const content = await renderReport(async () => ({
    kind: 'project',
    requester: actor,
    createdAt: now,
    project: addAttentionFlags(await getReadableProject(stores, actor, projectId), today),
    approvals: await stores.updates.listApprovals(projectId),
    entries: (await stores.financialEntries.listEntries({ projectId }, ALL_ROWS)).reverse(),
    hindrances: (await stores.hindrances.listHindrances(projectId, ALL_ROWS)).reverse(),
    photos: await loadLatestPhotos(context, projectId),
  }));
  return { fileName: getProjectReportFileName(today), format: 'pdf', content };
}
