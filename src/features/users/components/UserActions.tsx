import { canBeAssigned, type User } from '@kosmark/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { formatCount, IconTile, ListRow, RowGroup, UserHeading } from '../../../shared/ui';
import { ResetPasswordSheet } from './ResetPasswordSheet';

export function UserActions({
  user,
  projectCount,
}: {
  user: User;
  projectCount: number;
}): ReactElement {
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
        {canBeAssigned(user) && (
          <ListRow
            leading={<IconTile icon={FolderPlus} tone="success" />}
            title="Assign projects"
            subtitle="Choose several at once"
            onPress={() => navigation.navigate('AssignProjects', { userId: user.id })}
          />
        )}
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
