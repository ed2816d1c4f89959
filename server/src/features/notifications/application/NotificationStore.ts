import type { UserNotification } from '@kosmark/domain';

export interface NewNotification extends Omit<
  UserNotification,
  'actorName' | 'projectCode' | 'projectName'
> {
  recipientId: string;
  actorId: string;
}

export interface NotificationStore {
  insertNotifications(notifications: NewNotification[]): Promise<void>;
}
