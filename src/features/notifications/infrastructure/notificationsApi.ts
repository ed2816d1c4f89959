import { notificationPageSchema, notificationSchema, type UserNotification } from '@kosmark/domain';
import {
  createDivisionKey,
  type ApiClient,
  type ApiQuery,
  type PagedApiQuery,
} from '../../../shared/infrastructure';

export const NOTIFICATIONS_QUERY: PagedApiQuery<UserNotification> = {
  queryKey: createDivisionKey('notifications', 'list'),
  fetchPage: (api, cursor) => api.getPage('/notifications', notificationSchema, { cursor }),
};

export const UNREAD_COUNT_QUERY: ApiQuery<number> = {
  queryKey: createDivisionKey('notifications', 'unread-count'),
  fetchData: async api => {
    const { unreadCount } = await api.get('/notifications', notificationPageSchema, { limit: 1 });
    return unreadCount;
  },
};

/** Without `ids`, marks every notification of the user. */
export function markNotificationsRead(api: ApiClient, body: { ids?: string[] }): Promise<void> {
  return api.sendCommand('POST', '/notifications/read', body);
}
