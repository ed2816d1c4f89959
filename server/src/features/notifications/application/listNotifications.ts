import type { NotificationPage, PageQuery } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import { readPage } from '../../../shared/pagination';
import { getProjectScope } from '../../../shared/projectScope';

/** Omits the notifications about projects that the caller may no longer read. */
export async function listNotifications(
  { stores, actor }: RequestContext,
  query: PageQuery,
): Promise<NotificationPage> {
  const filter = { ...getProjectScope(actor), recipientId: actor.id };
  const [page, unreadCount] = await Promise.all([
    readPage(query, 'createdAt', range => stores.notifications.listNotifications(filter, range)),
    stores.notifications.countUnreadNotifications(filter),
  ]);
  return { ...page, unreadCount };
}
