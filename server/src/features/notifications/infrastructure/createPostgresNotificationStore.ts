import { and, count, eq, getTableColumns, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Database } from '../../../shared/database/connection';
import { createKeyset } from '../../../shared/database/keyset';
import { prepareRowsInsert } from '../../../shared/database/preparedWrites';
import {
  createSetPlaceholder,
  matchAnyValue,
  selectUserName,
} from '../../../shared/database/queryFragments';
import { notifications, projects, users } from '../../../shared/database/schema';
import { getRecordScopeCondition } from '../../../shared/database/scopeConditions';
import type { NotificationStore, RecipientFilter } from '../application/NotificationStore';

const NOTIFICATION_COLUMNS = {
  ...omit(getTableColumns(notifications), ['recipientId', 'actorId']),
  actorName: selectUserName(notifications.actorId),
  projectCode: projects.code,
  projectName: projects.name,
};
const REFERENCE_COLUMNS = { id: notifications.id, recipientId: notifications.recipientId };
const KEYSET = createKeyset(notifications.createdAt, notifications.id, 'descending');
const UNREAD_CONDITION = isNull(notifications.readAt);

function getRecipientCondition(filter: RecipientFilter): SQL | undefined {
  return and(
    eq(notifications.recipientId, filter.recipientId),
    getRecordScopeCondition(filter, notifications.projectId),
  );
}

export function createPostgresNotificationStore(database: Database): NotificationStore {
  const selectActiveUsers = database
    .select({ id: users.id, role: users.role })
    .from(users)
    .where(
      and(users.active, or(matchAnyValue(users.id, 'ids'), matchAnyValue(users.role, 'roles'))),
    )
    .prepare('select_notification_recipients');
  const updateReviewRequests = database
    .update(notifications)
    .set({ readAt: createSetPlaceholder('readAt') })
    .where(
      and(
        eq(notifications.updateId, sql.placeholder('updateId')),
        eq(notifications.kind, 'update_submitted'),
        UNREAD_CONDITION,
      ),
    )
    .returning(REFERENCE_COLUMNS)
    .prepare('mark_review_requests_read');

  return {
    listActiveUsers: (ids, roles) => selectActiveUsers.execute({ ids, roles }),

    listNotifications: (filter, range) =>
      database
        .select(NOTIFICATION_COLUMNS)
        .from(notifications)
        .innerJoin(projects, eq(projects.id, notifications.projectId))
        .where(and(getRecipientCondition(filter), KEYSET.condition))
        .orderBy(...KEYSET.order)
        .limit(KEYSET.limit)
        .execute({ ...KEYSET.getParameters(range), officerId: filter.officerId }),

    async countUnreadNotifications(filter) {
      const [row] = await database
        .select({ unreadCount: count() })
        .from(notifications)
        .where(and(getRecipientCondition(filter), UNREAD_CONDITION))
        .execute({ officerId: filter.officerId });
      return row?.unreadCount ?? 0;
    },

    insertNotifications: prepareRowsInsert(database, notifications),

    markNotificationsRead: (recipientId, ids, readAt) =>
      database
        .update(notifications)
        .set({ readAt })
        .where(
          and(
            eq(notifications.recipientId, recipientId),
            ids && inArray(notifications.id, ids),
            UNREAD_CONDITION,
          ),
        )
        .returning(REFERENCE_COLUMNS),

    markReviewRequestsRead: (updateId, readAt) =>
      updateReviewRequests.execute({ updateId, readAt }),
  };
}
