import type { Hindrance, Page, PageQuery } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import { readPage } from '../../../shared/pagination';
import { getReadableProject } from '../../projects';

export async function listHindrances(
  { stores, actor }: RequestContext,
  { projectId, ...pageQuery }: PageQuery & { projectId: string },
): Promise<Page<Hindrance>> {
  await getReadableProject(stores, actor, projectId);
  return readPage(pageQuery, 'startDate', range =>
    stores.hindrances.listHindrances(projectId, range),
  );
}
