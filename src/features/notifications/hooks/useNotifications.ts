import type { UserNotification } from '@kosmark/domain';
import {
  useApiMutation,
  useApiQuery,
  useCurrentUser,
  usePagedApiQuery,
  type ListState,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { useErrorToast } from '../../../shared/ui';
import {
  markNotificationsRead,
  NOTIFICATIONS_QUERY,
  UNREAD_COUNT_QUERY,
} from '../infrastructure/notificationsApi';

interface NotificationsViewModel {
  notifications: ListState<UserNotification>;
  hasUnread: boolean;
  isMarkingAllRead: boolean;
  markAllRead: () => Promise<void>;
  openNotification: (notification: UserNotification) => void;
}

export function useNotifications(): NotificationsViewModel {
  const navigation = useAppNavigation();
  const showErrorToast = useErrorToast();
  const notifications = usePagedApiQuery(NOTIFICATIONS_QUERY);
  const { data: unreadCount = 0 } = useApiQuery(UNREAD_COUNT_QUERY);

  // Notifications are refetched as one list per user, so the change names the user.
  const change = { entity: 'notification', id: useCurrentUser().id } as const;
  // A failure is not reported: the record still opens, and its notification stays unread.
  const markOneMutation = useApiMutation({ sendRequest: markNotificationsRead, change });
  const markAllMutation = useApiMutation({
    sendRequest: markNotificationsRead,
    change,
    onError: showErrorToast,
  });

  function openRecord({ kind, projectId, updateId }: UserNotification): void {
    if (updateId && kind === 'update_submitted') {
      navigation.navigate('ReviewUpdate', { projectId, updateId });
    } else if (updateId) {
      const shouldShowComments = kind === 'comment_added';
      navigation.navigate('UpdateDetail', { projectId, updateId, shouldShowComments });
    } else if (kind === 'hindrance_added') {
      navigation.navigate('Hindrances', { projectId });
    } else {
      navigation.navigate('ProjectDetail', { projectId });
    }
  }

  return {
    notifications,
    hasUnread: unreadCount > 0,
    isMarkingAllRead: markAllMutation.isPending,
    markAllRead: () => markAllMutation.runAction({}),
    openNotification: notification => {
      if (!notification.readAt) {
        void markOneMutation.runAction({ ids: [notification.id] });
      }
      openRecord(notification);
    },
  };
}
