import type { User } from '@kosmark/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../../shared/hooks';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation';
import {
  formatCount,
  IconTile,
  ListRow,
  RowGroup,
  ScrollBody,
  SkeletonList,
  StackScreen,
  SyncBanner,
  UserHeading,
} from '../../../shared/ui';
import { AccountStatusButton } from '../components/AccountStatusButton';
import { ResetPasswordSheet } from '../components/ResetPasswordSheet';
import { useOpenProjects } from '../hooks/useOpenProjects';
import { useUsers } from '../hooks/useUsers';

function UserActions({ user, projectCount }: { user: User; projectCount: number }): ReactElement {
  const navigation = useAppNavigation();
  const isOwnAccount = useCurrentUser().id === user.id;
  const [isResettingPassword, setIsResettingPassword] = useState(false);
  return (
    <>
      <UserHeading user={user} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Pencil} tone="info" />}
          title="Edit details"
          subtitle="Name, email and role"
          onPress={() => navigation.navigate('UserForm', { userId: user.id })}
        />
        <ListRow
          leading={<IconTile icon={KeyRound} tone="warning" />}
          title={isOwnAccount ? 'Change password' : 'Reset password'}
          subtitle={
            user.hasTemporaryPassword ? 'The temporary password is still in use' : undefined
          }
          onPress={() =>
            isOwnAccount ? navigation.navigate('ChangePassword') : setIsResettingPassword(true)
          }
        />
        {projectCount > 0 && (
          <ListRow
            leading={<IconTile icon={ArrowRightLeft} tone="accent" />}
            title="Transfer projects"
            subtitle={formatCount(projectCount, 'open project')}
            onPress={() => navigation.navigate('TransferProjects', { userId: user.id })}
          />
        )}
      </RowGroup>
      {isResettingPassword && (
        <ResetPasswordSheet user={user} onClose={() => setIsResettingPassword(false)} />
      )}
    </>
  );
}

export function UserDetailScreen({ route }: ScreenProps<'UserDetail'>): ReactElement {
  const { userId } = route.params;
  const user = useUsers().items.find(({ id }) => id === userId);
  const projectCount = useOpenProjects(userId).items.length;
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
