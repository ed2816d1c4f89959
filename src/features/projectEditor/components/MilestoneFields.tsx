import { createTemplateMilestones, MAX_MILESTONE_COUNT } from '@kosmark/domain';
import { clsx } from 'clsx';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  Button,
  Card,
  DateField,
  IconButton,
  Text,
  TextField,
  useIsTextOversized,
} from '../../../shared/ui';
import type { ProjectForm } from '../application/projectForm';
import { formatMilestones } from '../application/projectFormValues';

export function MilestoneFields({ form }: { form: ProjectForm }): ReactElement {
  const { control } = form;
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'milestones' });
  const [workType, startDate, targetDate] = useWatch({
    control,
    name: ['workType', 'startDate', 'targetDate'],
  });
  const isRow = !useIsTextOversized();
  const canUseTemplate = Boolean(workType && startDate) && startDate < targetDate;

  return (
    <>
      {fields.length === 0 && (
        <>
          <Text size="label" color="secondary">
            Without milestones, the plan rises evenly from the start date to the target date.
            {canUseTemplate ? '' : ' Choose the work type and both dates to use the template.'}
          </Text>
          <Button
            variant="outline"
            icon={ListChecks}
            label="Start from the template"
            isDisabled={!canUseTemplate}
            onPress={() =>
              replace(formatMilestones(createTemplateMilestones(workType, startDate, targetDate)))
            }
          />
        </>
      )}
      {fields.map(({ id }, index) => (
        <Card key={id} className="gap-2">
          <TextField
            form={form}
            name={`milestones.${index}.name`}
            label={`Milestone ${index + 1}`}
            nextField={`milestones.${index}.cumulativePct`}
            trailing={
              <IconButton
                icon={Trash}
                color="secondary"
                label={`Remove milestone ${index + 1}`}
                onPress={() => remove(index)}
              />
            }
          />
          <View className={clsx('gap-3', isRow && 'flex-row')}>
            <View className={clsx(isRow && 'flex-[5]')}>
              <DateField form={form} name={`milestones.${index}.date`} label="Due by" />
            </View>
            <View className={clsx(isRow && 'flex-[3]')}>
              <TextField
                form={form}
                name={`milestones.${index}.cumulativePct`}
                label="Total %"
                inputMode="numeric"
              />
            </View>
          </View>
        </Card>
      ))}
      {fields.length < MAX_MILESTONE_COUNT && (
        <Button
          variant="outline"
          icon={Plus}
          label="Add milestone"
          onPress={() => append({ name: '', date: '', cumulativePct: '' })}
        />
      )}
    </>
  );
}
