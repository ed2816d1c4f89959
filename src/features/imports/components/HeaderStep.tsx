import { formatFileSize, listFilledTexts, type HeaderRange, type SheetRow } from '@kosmark/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Field,
  FilterChip,
  formatCount,
  IconTile,
  ListRow,
  OptionRow,
  RowGroup,
  ScrollBody,
  Text,
} from '../../../shared/ui';
import { suggestHeader } from '../application/importForm';
import type { ImportWizardViewModel } from '../hooks/useImportWizard';
import { StepHeading, StepScreen } from './StepScreen';

const ROW_COUNT_BELOW_SELECTION = 2;

function SheetPicker({ wizard }: { wizard: ImportWizardViewModel }): ReactElement {
  const { sheets } = wizard.register;
  return (
    <Field label="Sheet" hint="One sheet is imported at a time.">
      <View className="flex-row flex-wrap gap-x-2">
        {sheets.map((sheet, sheetIndex) => (
          <FilterChip
            key={sheet.name}
            label={sheet.name}
            isActive={sheetIndex === wizard.header.sheetIndex}
            onPress={() => wizard.selectHeader(suggestHeader(sheets, sheetIndex))}
          />
        ))}
      </View>
    </Field>
  );
}

interface RowPickerProps {
  rows: SheetRow[];
  header: HeaderRange;
  onSelect: (rowNumber: number) => void;
}

function RowPicker({ rows, header, onSelect }: RowPickerProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const captions = ['Headings', 'Sub-headings'].slice(0, header.headerRowCount);
  const selectedIndex = rows.findIndex(row => row.rowNumber === header.headerRowNumber);
  const visibleRows = isExpanded
    ? rows
    : rows.slice(0, selectedIndex + 1 + ROW_COUNT_BELOW_SELECTION);
  return (
    <View role="radiogroup" aria-label="Heading row">
      <RowGroup>
        {visibleRows.map(row => (
          <OptionRow
            key={row.rowNumber}
            role="radio"
            leading={
              <Text size="label" weight="semibold" color="secondary" className="min-w-5">
                {row.rowNumber}
              </Text>
            }
            label={listFilledTexts(row).join(' · ')}
            description={captions[row.rowNumber - header.headerRowNumber]}
            isSelected={row.rowNumber === header.headerRowNumber}
            onPress={() => onSelect(row.rowNumber)}
          />
        ))}
        {visibleRows.length < rows.length && (
          <Button variant="link" label="Show more rows" onPress={() => setIsExpanded(true)} />
        )}
      </RowGroup>
    </View>
  );
}

interface HeaderStepProps {
  wizard: ImportWizardViewModel;
  onChangeFile: () => void;
}

export function HeaderStep({ wizard, onChangeFile }: HeaderStepProps): ReactElement {
  const { register, header, selectHeader } = wizard;
  const { leadingRows = [], rowCount = 0 } = register.sheets[header.sheetIndex] ?? {};
  const hasSecondRow = header.headerRowCount === 2;
  return (
    <StepScreen stepNumber={1} footer={<Button label="Continue" onPress={wizard.confirmHeader} />}>
      <ScrollBody>
        <StepHeading
          title="Confirm the headings"
          message="Select the row that names the columns. Rows above it are left out."
        />
        <RowGroup>
          <ListRow
            leading={<IconTile icon={FileSpreadsheet} tone="success" />}
            title={register.fileName}
            subtitle={`${formatCount(rowCount, 'row')} · ${formatFileSize(register.sizeBytes)}`}
            trailing={
              <Button
                variant="link"
                label="Change"
                accessibilityLabel="Change file"
                onPress={onChangeFile}
              />
            }
          />
        </RowGroup>
        {register.sheets.length > 1 && <SheetPicker wizard={wizard} />}
        <RowPicker
          rows={leadingRows}
          header={header}
          onSelect={headerRowNumber =>
            selectHeader({ ...header, headerRowNumber, headerRowCount: 1 })
          }
        />
        <RowGroup>
          <OptionRow
            role="checkbox"
            label={`The headings continue in row ${header.headerRowNumber + 1}`}
            description="For sub-headings under merged cells"
            isSelected={hasSecondRow}
            onPress={() => selectHeader({ ...header, headerRowCount: hasSecondRow ? 1 : 2 })}
          />
        </RowGroup>
      </ScrollBody>
    </StepScreen>
  );
}
