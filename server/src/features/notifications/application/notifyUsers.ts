import type { NotificationKind } from '@kosmark/domain';
import { uniq, without } from 'es-toolkit';
import { v7 as createTimeOrderedId } from 'uuid';
import type { Caller } from '../../../Context';
import type { Transaction } from '../../../Stores';

interface NotificationContent {
  kind: NotificationKind;
  projectId: string;
  updateId?: string;
  excerpt?: string;
}

/** The caller is never notified of their own action. */
export async function notifyUsers(
  transaction: Transaction,
  { actor, now }: Caller,
  userIds: string[],
  content: NotificationContent,
): Promise<void> {
  const notifications = without(uniq(userIds), actor.id).map(recipientId => ({
    id: createTimeOrderedId(),
    recipientId,
    actorId: actor.id,
    createdAt: now,
    readAt: null,
    updateId: null,
    excerpt: null,
    ...content,
  }));
  if (notifications.length === 0) {
    return;
  }
  await transaction.notifications.insertNotifications(notifications);
  transaction.publishEvents(
    notifications.map(({ id, recipientId }) => ({
      type: 'record_changed',
      change: { entity: 'notification', id },
      audience: { group: null, userIds: [recipientId] },
    })),
  );
}
