import {
  getFinancialYear,
  WORK_TYPE_LABELS,
  type ImportField,
  type ImportSettings,
} from '@kosmark/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useToday } from '../../../shared/hooks';
import {
  AmountField,
  Button,
  createOptions,
  DateField,
  ScrollBody,
  SectionHeader,
  SelectField,
  TextField,
  type Option,
} from '../../../shared/ui';
import type { ImportForm } from '../application/importForm';
import { FIELD_LABELS } from '../application/importMessages';
import type { ImportWizardViewModel } from '../hooks/useImportWizard';
import { FieldErrorSummary } from './FieldErrorSummary';
import { StepHeading, StepScreen } from './StepScreen';
import { UploadFooter } from './UploadFooter';

const WORK_TYPE_OPTIONS = createOptions({ '': 'No default', ...WORK_TYPE_LABELS });
const REPEATED_CODE_OPTIONS: Option<ImportSettings['repeatedCodePolicy']>[] = [
  {
    value: 'reject',
    label: 'Reject the repeats',
    description: 'Only the first row with a code is imported',
  },
  {
    value: 'suffix',
    label: 'Number the repeats',
    description: 'RD/14, RD/14 (2), RD/14 (3), in row order',
  },
];
const OPENING_FIELDS: ImportField[] = ['physicalPct', 'spentUpToLastMarch', 'spentThisYear'];

function isMapped(form: ImportForm, field: ImportField): boolean {
  return form.getValues(`columns.${field}`) !== '';
}

function getDefaultFieldProps(
  form: ImportForm,
  field: ImportField,
): { form: ImportForm; name: `defaults.${ImportField}`; label: string; hint: string } {
  return {
    form,
    name: `defaults.${field}`,
    label: FIELD_LABELS[field],
    hint: isMapped(form, field)
      ? 'Optional. Used for rows that lack it.'
      : 'Required. Used for every row, as it has no column.',
  };
}

function DefaultDateField({ form, field }: { form: ImportForm; field: ImportField }): ReactElement {
  const props = getDefaultFieldProps(form, field);
  const date = useWatch({ control: form.control, name: props.name });
  return (
    <View>
      <DateField {...props} />
      {date !== '' && isMapped(form, field) && (
        <Button
          variant="link"
          label={`Clear ${props.label.toLowerCase()}`}
          className="-mb-3 self-start"
          onPress={() => form.setValue(props.name, '')}
        />
      )}
    </View>
  );
}

function AsOfDateField({ form }: { form: ImportForm }): ReactElement {
  const today = useToday();
  const year = getFinancialYear(useWatch({ control: form.control, name: 'asOfDate' }));
  return (
    <DateField
      form={form}
      name="asOfDate"
      label="Opening figures as on"
      hint={`Reports include them from this date. “Last March” is March ${year}.`}
      maximumDate={today}
    />
  );
}

export function DefaultsStep({ wizard }: { wizard: ImportWizardViewModel }): ReactElement {
  const { form } = wizard;
  const footer = (
    <>
      <FieldErrorSummary form={form} groups={['defaults']} />
      <UploadFooter
        label="Preview"
        busyLabel="Checking every row…"
        request={wizard.previewRequest}
        onPress={wizard.confirmDefaults}
      />
    </>
  );
  return (
    <StepScreen stepNumber={3} footer={footer}>
      <ScrollBody>
        <StepHeading
          title="Set the defaults"
          message="Every project needs these. A row that lacks one is rejected unless it has a default."
        />
        <SelectField {...getDefaultFieldProps(form, 'workType')} options={WORK_TYPE_OPTIONS} />
        <TextField {...getDefaultFieldProps(form, 'scheme')} />
        <AmountField {...getDefaultFieldProps(form, 'sanctionedCost')} />
        <DefaultDateField form={form} field="startDate" />
        <DefaultDateField form={form} field="targetDate" />
        <SectionHeader title="Options" />
        <SelectField
          form={form}
          name="repeatedCodePolicy"
          label="Codes repeated in the file"
          options={REPEATED_CODE_OPTIONS}
        />
        {OPENING_FIELDS.some(field => isMapped(form, field)) && <AsOfDateField form={form} />}
      </ScrollBody>
    </StepScreen>
  );
}
