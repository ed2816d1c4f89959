import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AsyncAction } from '../../../shared/hooks';
import { EmptyState, IconTile, ListRow, RowGroup, ScrollBody } from '../../../shared/ui';
import { StepScreen } from './StepScreen';
import { UploadFooter } from './UploadFooter';

export function FileStep({ picker }: { picker: AsyncAction<void> }): ReactElement {
  return (
    <StepScreen
      footer={
        <UploadFooter
          label="Choose file"
          busyLabel="Reading the file…"
          icon={FileUp}
          request={picker}
          onPress={picker.runAction}
        />
      }
    >
      <ScrollBody>
        <View className="-my-5">
          <EmptyState
            icon={FileSpreadsheet}
            tone="success"
            title="Bring in your register of works"
            message="Choose an Excel workbook (.xlsx) or a CSV file of up to 10 MB and 20,000 rows."
          />
        </View>
        <RowGroup>
          <ListRow
            leading={<IconTile icon={Table} tone="info" />}
            title="Use it as it is"
            subtitle="Each work needs a row with a code and a name. Titles and totals can stay."
          />
          <ListRow
            leading={<IconTile icon={ListChecks} tone="accent" />}
            title="Check before saving"
            subtitle="A preview shows the totals, and every row that needs correcting."
          />
          <ListRow
            leading={<IconTile icon={CopyCheck} tone="warning" />}
            title="Safe to repeat"
            subtitle="Codes that already exist are skipped, so no work is added twice."
          />
        </RowGroup>
      </ScrollBody>
    </StepScreen>
  );
}
