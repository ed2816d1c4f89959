import { canReadProject, OFFICE_ROLES, type NotificationKind, type Project } from '@kosmark/domain';
import { uniq, without } from 'es-toolkit';
import { v7 as createTimeOrderedId } from 'uuid';
import type { Caller } from '../../../Context';
import type { Transaction } from '../../../Stores';
import { publishNotificationEvents } from './publishNotificationEvents';

interface NotificationContent {
  kind: NotificationKind;
  projectId: string;
  updateId?: string;
  excerpt?: string;
}

interface Recipients {
  userIds: string[];
  /** Adds every reviewer and administrator. */
  shouldIncludeOffice: boolean;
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
  if (notifications.length > 0) {
    await transaction.notifications.insertNotifications(notifications);
    publishNotificationEvents(transaction, notifications);
  }
}

/** Notifies those of `recipients` who are active and may still read `project`. */
export async function notifyProjectReaders(
  transaction: Transaction,
  caller: Caller,
  project: Project,
  recipients: Recipients,
  content: Omit<NotificationContent, 'projectId'>,
): Promise<void> {
  const users = await transaction.notifications.listActiveUsers(
    recipients.userIds,
    recipients.shouldIncludeOffice ? OFFICE_ROLES : [],
  );
  const readerIds = users.filter(user => canReadProject(user, project)).map(user => user.id);
  await notifyUsers(transaction, caller, readerIds, { ...content, projectId: project.id });
}
