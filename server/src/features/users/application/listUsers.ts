import { canAdminister, type Page, type PageQuery, type User } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import { assertPermitted } from '../../../shared/errors/assertions';
import { readPage } from '../../../shared/pagination';

export async function listUsers(
  { stores, actor }: RequestContext,
  query: PageQuery,
): Promise<Page<User>> {
  assertPermitted(canAdminister(actor), actor, 'list users');
  return readPage(query, 'createdAt', range => stores.users.listUsers(range));
}
