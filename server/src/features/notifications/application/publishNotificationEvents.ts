import type { Transaction } from '../../../Stores';
import type { NotificationReference } from './NotificationStore';

export function publishNotificationEvents(
  transaction: Transaction,
  notifications: NotificationReference[],
): void {
  transaction.publishEvents(
    notifications.map(({ id, recipientId }) => ({
      type: 'record_changed',
      change: { entity: 'notification', id },
      audience: { group: null, userIds: [recipientId] },
    })),
  );
}
