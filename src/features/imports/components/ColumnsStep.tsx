import type { ReactElement } from 'react';
import { Button, ScrollBody, SectionHeader } from '../../../shared/ui';
import type { ImportWizardViewModel } from '../hooks/useImportWizard';
import { AmountColumnFields, ColumnField, PercentageColumnFields } from './ColumnFields';
import { FieldErrorSummary } from './FieldErrorSummary';
import { StepHeading, StepScreen } from './StepScreen';

export function ColumnsStep({ wizard }: { wizard: ImportWizardViewModel }): ReactElement {
  const { form, table } = wizard;
  const footer = (
    <>
      <FieldErrorSummary form={form} groups={['columns', 'units']} />
      <Button label="Continue" onPress={wizard.confirmColumns} />
    </>
  );
  return (
    <StepScreen stepNumber={2} footer={footer}>
      <ScrollBody>
        <StepHeading
          title="Match the columns"
          message="These are suggested from the headings. Check each against its example."
        />
        <ColumnField form={form} table={table} field="code" />
        <ColumnField form={form} table={table} field="name" />
        <ColumnField form={form} table={table} field="workType" />
        <ColumnField form={form} table={table} field="scheme" />
        <AmountColumnFields form={form} table={table} field="sanctionedCost" />
        <ColumnField form={form} table={table} field="startDate" />
        <ColumnField form={form} table={table} field="targetDate" />
        <SectionHeader title="Opening figures (optional)" />
        <PercentageColumnFields form={form} table={table} field="physicalPct" />
        <AmountColumnFields form={form} table={table} field="spentUpToLastMarch" />
        <AmountColumnFields form={form} table={table} field="spentThisYear" />
        <SectionHeader title="Other details (optional)" />
        <ColumnField form={form} table={table} field="contractor" />
        <ColumnField form={form} table={table} field="lat" />
        <ColumnField form={form} table={table} field="lng" />
      </ScrollBody>
    </StepScreen>
  );
}
