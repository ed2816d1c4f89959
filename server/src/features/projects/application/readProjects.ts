import {
  addAttentionFlags,
  getCalendarDate,
  type FlaggedProject,
  type Page,
  type ProjectListQuery,
  type ProjectVersion,
} from '@kosmark/domain';
import type { Caller, RequestContext } from '../../../Context';
import { readPage } from '../../../shared/pagination';
import { getProjectScope } from '../../../shared/projectScope';
import type { Stores } from '../../../Stores';
import { getReadableProject } from './projectAccess';

export async function readFlaggedProject(
  stores: Stores,
  { actor, now }: Caller,
  projectId: string,
): Promise<FlaggedProject> {
  return addAttentionFlags(
    await getReadableProject(stores, actor, projectId),
    getCalendarDate(now),
  );
}

export async function listProjects(
  { stores, actor, now }: RequestContext,
  query: ProjectListQuery,
): Promise<Page<FlaggedProject>> {
  const filter = { ...getProjectScope(actor), ids: query.ids };
  const page = await readPage(query, 'updatedAt', range =>
    stores.projects.listProjects(filter, range),
  );
  const today = getCalendarDate(now);
  return { ...page, items: page.items.map(project => addAttentionFlags(project, today)) };
}

export async function listProjectVersions({
  stores,
  actor,
}: RequestContext): Promise<Page<ProjectVersion>> {
  return { items: await stores.projects.listVersions(getProjectScope(actor)), nextCursor: null };
}
