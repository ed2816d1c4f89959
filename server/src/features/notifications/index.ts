export type { NotificationStore } from './application/NotificationStore';
export { notifyUsers } from './application/notifyUsers';
export { createPostgresNotificationStore } from './infrastructure/createPostgresNotificationStore';
