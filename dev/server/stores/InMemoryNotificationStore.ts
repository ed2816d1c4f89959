import type { NotificationStore } from '../../../server/src/features/notifications';
import type { Row, Tables } from './tables';

export class InMemoryNotificationStore implements NotificationStore {
  constructor(private readonly tables: Tables) {}

  async insertNotifications(notifications: Row<'notifications'>[]): Promise<void> {
    for (const notification of notifications) {
      this.tables.notifications.set(notification.id, notification);
    }
  }
}
