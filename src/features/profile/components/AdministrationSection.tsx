import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../shared/navigation';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../../../shared/ui';

export function AdministrationSection(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title="Administration" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Users} tone="info" />}
          title="Users"
          subtitle="Accounts, roles and passwords"
          onPress={() => navigation.navigate('Users')}
        />
        <ListRow
          leading={<IconTile icon={FileSpreadsheet} tone="success" />}
          title="Import projects"
          subtitle="From an Excel or CSV register"
          onPress={() => navigation.navigate('ImportProjects')}
        />
        <ListRow
          leading={<IconTile icon={ScrollText} tone="accent" />}
          title="Audit log"
          subtitle="Who changed what, and when"
          onPress={() => navigation.navigate('AuditLog', {})}
        />
      </RowGroup>
    </>
  );
}
