import type { ReportFormat } from '@kosmark/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile, OptionRow, RowGroup, type Option } from '../../../shared/ui';

const FORMAT_OPTIONS: Option<ReportFormat>[] = [
  {
    value: 'pdf',
    label: 'PDF',
    description: 'To read, print and sign',
    leading: <IconTile icon={FileText} tone="danger" />,
  },
  {
    value: 'xlsx',
    label: 'Excel workbook',
    description: 'To work with the figures',
    leading: <IconTile icon={FileSpreadsheet} tone="success" />,
  },
];

interface FormatPickerProps {
  selectedFormat: ReportFormat;
  onSelect: (format: ReportFormat) => void;
}

export function FormatPicker({ selectedFormat, onSelect }: FormatPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Format">
      <RowGroup>
        {FORMAT_OPTIONS.map(({ value, ...option }) => (
          <OptionRow
            key={value}
            {...option}
            role="radio"
            isSelected={value === selectedFormat}
            onPress={() => onSelect(value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
