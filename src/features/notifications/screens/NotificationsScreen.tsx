import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { Button, DataList, EmptyState, StackScreen, SyncBanner } from '../../../shared/ui';
import { NotificationCard } from '../components/NotificationCard';
import { useNotifications } from '../hooks/useNotifications';

export function NotificationsScreen(): ReactElement {
  const { notifications, hasUnread, isMarkingAllRead, markAllRead, openNotification } =
    useNotifications();
  return (
    <StackScreen
      title="Notifications"
      headerRight={
        hasUnread && (
          <Button
            variant="link"
            label="Mark all read"
            className="max-w-40 px-3"
            isBusy={isMarkingAllRead}
            onPress={markAllRead}
          />
        )
      }
    >
      <SyncBanner />
      <DataList
        list={notifications}
        subject="your notifications"
        renderItem={notification => (
          <NotificationCard
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title="No notifications yet"
            message="Reviews, comments, hindrances and assignments that concern you appear here."
          />
        }
      />
    </StackScreen>
  );
}
