import type { Page, PageQuery, UpdateComment } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import { readPage } from '../../../shared/pagination';
import { getReadableUpdate } from '../../updates';

export async function listComments(
  { stores, actor }: RequestContext,
  { updateId, ...pageQuery }: PageQuery & { updateId: string },
): Promise<Page<UpdateComment>> {
  await getReadableUpdate(stores, actor, updateId);
  return readPage(pageQuery, 'createdAt', range => stores.comments.listComments(updateId, range));
}
