import {
  formatColumnLetters,
  formatRupees,
  getCell,
  getCellExcerpt,
  parseAmountCell,
  suggestUnit,
  type AmountUnit,
  type ImportAmountField,
  type ImportField,
  type PercentageScale,
  type SheetTable,
} from '@kosmark/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { createOptions, SelectField, type Option } from '../../../shared/ui';
import type { ImportForm } from '../application/importForm';
import { FIELD_LABELS } from '../application/importMessages';

const UNIT_OPTIONS = createOptions<AmountUnit>({ rupees: 'Rupees', lakh: 'Lakh', crore: 'Crore' });
const NO_COLUMN_OPTION = { value: '', label: 'Not in the file' };
const SCALE_OPTIONS: Option<PercentageScale>[] = [
  { value: 'percent', label: 'Plain numbers', description: '45 means 45%' },
  { value: 'fraction', label: 'Excel percentages', description: '0.45 means 45%' },
];
const DEPENDENT_FIELD_CLASSES = 'ml-1 border-l-2 border-border pl-3';

interface ColumnFieldProps<Name extends ImportField> {
  form: ImportForm;
  table: SheetTable;
  field: Name;
}

/** Returns null for an unmapped field. */
function useColumnIndex(form: ImportForm, field: ImportField): number | null {
  const text = useWatch({ control: form.control, name: `columns.${field}` });
  return text ? Number(text) : null;
}

function findSample({ bodyRows }: SheetTable, columnIndex: number): string | undefined {
  return bodyRows.map(row => getCellExcerpt(getCell(row, columnIndex))).find(Boolean);
}

function describeUnit(table: SheetTable, columnIndex: number, unit: AmountUnit): string {
  const sample = findSample(table, columnIndex) ?? '';
  const amount = parseAmountCell(sample, unit);
  const example = 'value' in amount ? `${sample} is read as ${formatRupees(amount.value)}.` : '';
  const namedUnit = suggestUnit(table, columnIndex) ?? unit;
  return namedUnit === unit ? example : `The file says that this is in ${namedUnit}. ${example}`;
}

export function ColumnField({ form, table, field }: ColumnFieldProps<ImportField>): ReactElement {
  const columnIndex = useColumnIndex(form, field);
  const sample = columnIndex === null ? undefined : findSample(table, columnIndex);
  const options = table.titles.map((title, index) => ({
    value: String(index),
    label: `${formatColumnLetters(index)} · ${title || 'No heading'}`,
    description: findSample(table, index),
  }));
  return (
    <SelectField
      form={form}
      name={`columns.${field}`}
      label={FIELD_LABELS[field]}
      hint={sample && `For example: ${sample}`}
      options={[NO_COLUMN_OPTION, ...options]}
    />
  );
}

export function AmountColumnFields(props: ColumnFieldProps<ImportAmountField>): ReactElement {
  const { form, table, field } = props;
  const columnIndex = useColumnIndex(form, field);
  const unitText = useWatch({ control: form.control, name: `units.${field}` });
  const unit = UNIT_OPTIONS.find(option => option.value === unitText)?.value;
  return (
    <>
      <ColumnField {...props} />
      {columnIndex !== null && (
        <View className={DEPENDENT_FIELD_CLASSES}>
          <SelectField
            form={form}
            name={`units.${field}`}
            label={`${FIELD_LABELS[field]} is in`}
            hint={unit && describeUnit(table, columnIndex, unit)}
            placeholder="Choose a unit"
            options={UNIT_OPTIONS}
          />
        </View>
      )}
    </>
  );
}

export function PercentageColumnFields(props: ColumnFieldProps<'physicalPct'>): ReactElement {
  const columnIndex = useColumnIndex(props.form, props.field);
  return (
    <>
      <ColumnField {...props} />
      {columnIndex !== null && (
        <View className={DEPENDENT_FIELD_CLASSES}>
          <SelectField
            form={props.form}
            name="percentageScale"
            label="Progress is written as"
            options={SCALE_OPTIONS}
          />
        </View>
      )}
    </>
  );
}
