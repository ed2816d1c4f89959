import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shared/navigation';
import { ScrollBody, SkeletonList, StackScreen, SyncBanner } from '../../../shared/ui';
import { AccountStatusButton } from '../components/AccountStatusButton';
import { UserActions } from '../components/UserActions';
import { useTransferableProjects } from '../hooks/useTransferableProjects';
import { useUsers } from '../hooks/useUsers';

export function UserDetailScreen({ route }: ScreenProps<'UserDetail'>): ReactElement {
  const { userId } = route.params;
  const user = useUsers().items.find(({ id }) => id === userId);
  const projectCount = useTransferableProjects(userId).items.length;
  return (
    <StackScreen
      title="User"
      footer={user && <AccountStatusButton user={user} projectCount={projectCount} />}
    >
      <SyncBanner />
      <ScrollBody>
        {user ? <UserActions user={user} projectCount={projectCount} /> : <SkeletonList />}
      </ScrollBody>
    </StackScreen>
  );
}
