import { canAdminister } from '@kosmark/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useCurrentUser, useService } from '../../../shared/hooks';
import { DEVICE_ADAPTERS } from '../../../shared/infrastructure';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  IconTile,
  ListRow,
  RowGroup,
  ScrollBody,
  SectionHeader,
  StackScreen,
  Text,
  UserHeading,
} from '../../../shared/ui';
import { AdministrationSection } from '../components/AdministrationSection';
import { AppearanceRow } from '../components/AppearanceRow';
import { SyncSection } from '../components/SyncSection';
import { useSignOut } from '../hooks/useSignOut';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const user = useCurrentUser();
  const { deviceDetails } = useService(DEVICE_ADAPTERS);
  const confirmSignOut = useSignOut();
  return (
    <StackScreen
      title="Profile"
      footer={
        <Button variant="outline-danger" icon={LogOut} label="Sign out" onPress={confirmSignOut} />
      }
    >
      <ScrollBody>
        <UserHeading user={user} />
        {canAdminister(user) && <AdministrationSection />}
        <SyncSection />
        <SectionHeader title="Settings" />
        <RowGroup>
          <ListRow
            leading={
              <IconTile icon={KeyRound} tone={user.hasTemporaryPassword ? 'warning' : 'info'} />
            }
            title="Change password"
            subtitle={
              user.hasTemporaryPassword ? 'You still use the one you were given' : undefined
            }
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <AppearanceRow />
        </RowGroup>
        <Text size="caption" color="secondary" className="pt-1 text-center">
          Kosmark {deviceDetails.appVersion}
        </Text>
      </ScrollBody>
    </StackScreen>
  );
}
