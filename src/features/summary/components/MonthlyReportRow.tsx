import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../shared/navigation';
import { IconTile, ListRow, RowGroup } from '../../../shared/ui';

export function MonthlyReportRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={FileDown} tone="info" />}
        title="Monthly report"
        onPress={() => navigation.navigate('MonthlyReport')}
      />
    </RowGroup>
  );
}
