import type { Page, ProgressUpdate, UpdateListQuery } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import { readPage } from '../../../shared/pagination';
import { getListScope } from '../../projects';
import { presentUpdate, presentUpdates } from './presentUpdates';
import { getReadableUpdate } from './updateAccess';

export async function getUpdate(
  { stores, actor }: RequestContext,
  updateId: string,
): Promise<ProgressUpdate> {
  return presentUpdate(stores, actor, await getReadableUpdate(stores, actor, updateId));
}

export async function listUpdates(
  { stores, actor }: RequestContext,
  query: UpdateListQuery,
): Promise<Page<ProgressUpdate>> {
  const filter = { ...query, ...(await getListScope(stores, actor, query.projectId)) };
  const direction = query.state === 'submitted' ? 'ascending' : 'descending';
  const page = await readPage(query, 'effectiveAt', range =>
    stores.updates.listUpdates(filter, direction, range),
  );
  return { ...page, items: await presentUpdates(stores, actor, page.items) };
}
