import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { CountBadge, IconButton } from '../../../shared/ui';
import { UNREAD_COUNT_QUERY } from '../infrastructure/notificationsApi';

export function NotificationBell(): ReactElement {
  const navigation = useAppNavigation();
  const { data: unreadCount = 0 } = useApiQuery(UNREAD_COUNT_QUERY);
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
    >
      <CountBadge count={unreadCount} className="right-1 top-1.5" />
    </IconButton>
  );
}
