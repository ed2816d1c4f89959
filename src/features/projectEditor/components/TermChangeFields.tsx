import {
  formatDate,
  formatRupees,
  MAX_REMARKS_LENGTH,
  REVISION_KIND_LABELS,
  typedAmountSchema,
  type Project,
} from '@kosmark/domain';
import Construction from 'lucide-react-native/icons/construction';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useToday } from '../../../shared/hooks';
import {
  DateField,
  Field,
  formatCount,
  Notice,
  OptionRow,
  RowGroup,
  TextField,
} from '../../../shared/ui';
import { useHindranceRegister } from '../../hindrances';
import type { ProjectForm } from '../application/projectForm';

interface TermChangeFieldsProps {
  form: ProjectForm;
  name: 'timeExtension' | 'revisedSanction';
  isChanged: boolean;
  previousText: string;
  orderLabel: string;
}

/** Asks whether a changed term is a correction or an order. `children` accompany an order. */
function TermChangeFields({
  form,
  name,
  isChanged,
  previousText,
  orderLabel,
  children,
}: PropsWithChildren<TermChangeFieldsProps>): ReactElement | null {
  const today = useToday();
  const { control, setValue } = form;
  const { field, fieldState } = useController({ control, name: `${name}.kind` });

  // Otherwise an unfinished order would fail validation while its fields are hidden.
  useEffect(() => {
    if (!isChanged) {
      setValue(`${name}.kind`, 'unanswered');
    }
  }, [isChanged, name, setValue]);

  if (!isChanged) {
    return null;
  }
  return (
    <View className="gap-3 rounded-2xl border border-border bg-muted p-3">
      <Field
        label={`Why does it change from ${previousText}?`}
        errorMessage={fieldState.error?.message}
      >
        <RowGroup>
          <OptionRow
            role="radio"
            label={orderLabel}
            description="By an order. The original stays on record."
            isSelected={field.value === 'order'}
            onPress={() => field.onChange('order')}
          />
          <OptionRow
            role="radio"
            label="Correction"
            description="It was entered wrongly."
            isSelected={field.value === 'correction'}
            onPress={() => field.onChange('correction')}
          />
        </RowGroup>
      </Field>
      {field.value === 'order' && (
        <>
          {children}
          <TextField
            form={form}
            name={`${name}.orderNo`}
            label="Order number"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <DateField
            form={form}
            name={`${name}.orderDate`}
            label="Order date"
            maximumDate={today}
          />
          <TextField
            form={form}
            name={`${name}.reason`}
            label="Reason"
            multiline
            characterLimit={MAX_REMARKS_LENGTH}
          />
        </>
      )}
    </View>
  );
}

interface TermProps {
  form: ProjectForm;
  project: Project;
}

export function CostChangeFields({ form, project }: TermProps): ReactElement {
  const { data: cost = project.sanctionedCost } = typedAmountSchema.safeParse(
    useWatch({ control: form.control, name: 'sanctionedCost' }),
  );
  return (
    <TermChangeFields
      form={form}
      name="revisedSanction"
      isChanged={cost !== project.sanctionedCost}
      previousText={formatRupees(project.sanctionedCost)}
      orderLabel={REVISION_KIND_LABELS.revised_sanction}
    />
  );
}

export function TargetDateChangeFields({ form, project }: TermProps): ReactElement {
  const targetDate = useWatch({ control: form.control, name: 'targetDate' });
  const { list, daysLost } = useHindranceRegister(project);
  return (
    <TermChangeFields
      form={form}
      name="timeExtension"
      isChanged={targetDate !== project.targetDate}
      previousText={formatDate(project.targetDate)}
      orderLabel={REVISION_KIND_LABELS.time_extension}
    >
      {list.status === 'ready' && (
        <Notice
          tone="info"
          icon={Construction}
          message={`The hindrance register shows ${formatCount(daysLost, 'day')} lost.`}
        />
      )}
    </TermChangeFields>
  );
}
