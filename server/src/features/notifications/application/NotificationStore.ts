import type { Actor, Role, Timestamp, UserNotification } from '@kosmark/domain';
import type { PageRange } from '../../../shared/pagination';
import type { ProjectScope } from '../../../shared/projectScope';

interface NewNotification extends Omit<
  UserNotification,
  'actorName' | 'projectCode' | 'projectName'
> {
  recipientId: string;
  actorId: string;
}

export type NotificationReference = Pick<NewNotification, 'id' | 'recipientId'>;

export interface RecipientFilter extends ProjectScope {
  recipientId: string;
}

export interface NotificationStore {
  /** Lists the active users who have one of `ids` or one of `roles`. */
  listActiveUsers(ids: string[], roles: Role[]): Promise<Actor[]>;
  /** Sorted by `createdAt`, newest first. */
  listNotifications(filter: RecipientFilter, range: PageRange): Promise<UserNotification[]>;
  countUnreadNotifications(filter: RecipientFilter): Promise<number>;
  insertNotifications(notifications: NewNotification[]): Promise<void>;
  /** Without `ids`, marks all of the recipient's. Resolves those that were unread. */
  markNotificationsRead(
    recipientId: string,
    ids: string[] | undefined,
    readAt: Timestamp,
  ): Promise<NotificationReference[]>;
  /** Marks every `update_submitted` notification of the update. Resolves those that were unread. */
  markReviewRequestsRead(updateId: string, readAt: Timestamp): Promise<NotificationReference[]>;
}
