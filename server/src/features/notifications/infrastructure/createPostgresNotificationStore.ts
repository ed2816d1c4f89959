import type { Database } from '../../../shared/database/connection';
import { notifications } from '../../../shared/database/schema';
import type { NotificationStore } from '../application/NotificationStore';

export function createPostgresNotificationStore(database: Database): NotificationStore {
  return {
    async insertNotifications(newNotifications) {
      await database.insert(notifications).values(newNotifications);
    },
  };
}
