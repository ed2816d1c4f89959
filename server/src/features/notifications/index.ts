export type {
  NotificationReference,
  NotificationStore,
  RecipientFilter,
} from './application/NotificationStore';
export { markReviewRequestsRead } from './application/markNotificationsRead';
export { notifyProjectReaders, notifyUsers } from './application/notifyUsers';
export { createPostgresNotificationStore } from './infrastructure/createPostgresNotificationStore';
export { registerNotificationRoutes } from './routes';
