import FileUp from 'lucide-react-native/icons/file-up';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Landmark from 'lucide-react-native/icons/landmark';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { EmptyState, IconTile, ListRow, RowGroup } from '../../../shared/ui';

/** The empty state of an administrator whose division has no projects. */
export function DivisionSetup(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View>
      <EmptyState
        icon={Landmark}
        title="Set up your division"
        message="Add the works that you monitor and the officers who visit them."
      />
      <RowGroup>
        <ListRow
          title="New project"
          subtitle="Enter one work and mark its site"
          leading={<IconTile icon={FolderPlus} tone="info" />}
          onPress={() => navigation.navigate('ProjectEditor', {})}
        />
        <ListRow
          title="Import projects"
          subtitle="Bring in your Excel or CSV register"
          leading={<IconTile icon={FileUp} tone="success" />}
          onPress={() => navigation.navigate('ImportProjects')}
        />
        <ListRow
          title="Add users"
          subtitle="Give each official an account"
          leading={<IconTile icon={UserPlus} tone="accent" />}
          onPress={() => navigation.navigate('Users')}
        />
      </RowGroup>
    </View>
  );
}
