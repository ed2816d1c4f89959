import type { Timestamp } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import type { Transaction } from '../../../Stores';
import { publishNotificationEvents } from './publishNotificationEvents';

/** Without `ids`, marks every notification of the caller. Ids of other users are ignored. */
export function markNotificationsRead(
  { runInTransaction, actor, now }: RequestContext,
  ids: string[] | undefined,
): Promise<void> {
  return runInTransaction(async transaction => {
    const notifications = await transaction.notifications.markNotificationsRead(actor.id, ids, now);
    // Notifications are read as a list, so one event refreshes the caller's other devices.
    publishNotificationEvents(transaction, notifications.slice(0, 1));
  });
}

/** Marks the `update_submitted` notifications of a reviewed update, for every recipient. */
export async function markReviewRequestsRead(
  transaction: Transaction,
  updateId: string,
  readAt: Timestamp,
): Promise<void> {
  const notifications = await transaction.notifications.markReviewRequestsRead(updateId, readAt);
  publishNotificationEvents(transaction, notifications);
}
