import type { Actor, Role, Timestamp, UserNotification } from '@kosmark/domain';
import type {
  NotificationReference,
  NotificationStore,
  RecipientFilter,
} from '../../../server/src/features/notifications';
import type { PageRange } from '../../../server/src/shared/pagination';
import {
  getUserName,
  isProjectInScope,
  selectPage,
  updateRow,
  type Row,
  type Tables,
} from './tables';

export class InMemoryNotificationStore implements NotificationStore {
  constructor(private readonly tables: Tables) {}

  async listActiveUsers(ids: string[], roles: Role[]): Promise<Actor[]> {
    return [...this.tables.users.values()]
      .filter(user => user.active && (ids.includes(user.id) || roles.includes(user.role)))
      .map(({ id, role }) => ({ id, role }));
  }

  async listNotifications(filter: RecipientFilter, range: PageRange): Promise<UserNotification[]> {
    return selectPage(this.listRows(filter), 'createdAt', 'descending', range).map(row => {
      const project = this.tables.projects.get(row.projectId);
      return {
        ...row,
        actorName: getUserName(this.tables, row.actorId),
        projectCode: project?.code ?? '',
        projectName: project?.name ?? '',
      };
    });
  }

  async countUnreadNotifications(filter: RecipientFilter): Promise<number> {
    return this.listRows(filter).filter(row => row.readAt === null).length;
  }

  async insertNotifications(notifications: Row<'notifications'>[]): Promise<void> {
    for (const notification of notifications) {
      this.tables.notifications.set(notification.id, notification);
    }
  }

  async markNotificationsRead(
    recipientId: string,
    ids: string[] | undefined,
    readAt: Timestamp,
  ): Promise<NotificationReference[]> {
    const rows = this.listRows({ recipientId }).filter(row => ids?.includes(row.id) ?? true);
    return this.markRowsRead(rows, readAt);
  }

  async markReviewRequestsRead(
    updateId: string,
    readAt: Timestamp,
  ): Promise<NotificationReference[]> {
    const rows = [...this.tables.notifications.values()].filter(
      row => row.updateId === updateId && row.kind === 'update_submitted',
    );
    return this.markRowsRead(rows, readAt);
  }

  private listRows(filter: RecipientFilter): Row<'notifications'>[] {
    return [...this.tables.notifications.values()].filter(
      row =>
        row.recipientId === filter.recipientId &&
        isProjectInScope(this.tables, filter, row.projectId),
    );
  }

  private markRowsRead(rows: Row<'notifications'>[], readAt: Timestamp): NotificationReference[] {
    const unreadRows = rows.filter(row => row.readAt === null);
    for (const row of unreadRows) {
      updateRow(this.tables.notifications, row.id, { readAt });
    }
    return unreadRows.map(({ id, recipientId }) => ({ id, recipientId }));
  }
}
