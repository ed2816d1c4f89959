import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import {
  Button,
  DataList,
  EmptyState,
  IconButton,
  StackScreen,
  SyncBanner,
  useIsTextOversized,
} from '../../../shared/ui';
import { NotificationCard } from '../components/NotificationCard';
import { useNotifications } from '../hooks/useNotifications';

function MarkAllReadButton(props: { isBusy: boolean; onPress: () => unknown }): ReactElement {
  const label = 'Mark all read';
  return useIsTextOversized() ? (
    <IconButton icon={CheckCheck} label={label} color="info" {...props} />
  ) : (
    <Button variant="link" label={label} className="max-w-40 px-3" {...props} />
  );
}

export function NotificationsScreen(): ReactElement {
  const { notifications, hasUnread, isMarkingAllRead, markAllRead, openNotification } =
    useNotifications();
  return (
    <StackScreen
      title="Notifications"
      headerRight={
        hasUnread && <MarkAllReadButton isBusy={isMarkingAllRead} onPress={markAllRead} />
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
