import type { UserReference } from '@kosmark/domain';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { Avatar, IconTile, ListRow, RowGroup, SectionHeader } from '../../../shared/ui';

export function OfficerSection({ officers }: { officers: UserReference[] }): ReactElement {
  return (
    <>
      <SectionHeader title="Assigned officers" />
      <RowGroup>
        {officers.map(({ id, name }) => (
          <ListRow key={id} title={name} leading={<Avatar name={name} />} />
        ))}
        {officers.length === 0 && (
          <ListRow
            title="No officer assigned"
            subtitle="Only an assigned officer can add updates"
            leading={<IconTile icon={UserX} tone="neutral" />}
          />
        )}
      </RowGroup>
    </>
  );
}
