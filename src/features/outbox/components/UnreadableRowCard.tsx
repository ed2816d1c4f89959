import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { IconTile, ListRow, RowGroup } from '../../../shared/ui';
import type { UnreadableRow } from '../application/outboxRecord';

const NEWER_FORMAT_TEXT = {
  title: 'Saved by a newer Kosmark',
  subtitle: 'Install the latest version of the app to send this update. It stays on this phone.',
};

const DAMAGED_TEXT = {
  title: 'This update cannot be read',
  subtitle:
    'It stays on this phone with its photos. Tell your administrator, and do not uninstall the app.',
};

export function UnreadableRowCard({ row }: { row: UnreadableRow }): ReactElement {
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={TriangleAlert} tone="warning" />}
        {...(row.isNewerFormat ? NEWER_FORMAT_TEXT : DAMAGED_TEXT)}
      />
    </RowGroup>
  );
}
