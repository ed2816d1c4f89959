import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { NotificationBell } from '../../features/notifications';
import { useCurrentUser } from '../../shared/hooks';
import { useAppNavigation } from '../../shared/navigation';
import { Avatar } from '../../shared/ui';

export function TabHeaderActions(): ReactElement {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  return (
    <>
      <NotificationBell />
      <Pressable
        role="button"
        aria-label="Profile"
        onPress={() => navigation.navigate('Profile')}
        className="h-12 w-12 items-center justify-center active:opacity-70"
      >
        <Avatar name={user.name} />
      </Pressable>
    </>
  );
}
