import {
  canContributeToProject,
  formatDate,
  HINDRANCE_CAUSE_LABELS,
  MAX_REMARKS_LENGTH,
  type Project,
} from '@kosmark/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiList, useToday } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  ConflictNotice,
  createOptions,
  DateField,
  IconTile,
  ProjectCaption,
  RecordFormLoader,
  ScrollBody,
  SelectField,
  StackScreen,
  SubmitFooter,
  TextField,
} from '../../../shared/ui';
import { ProjectGuard, useWriteRefusal } from '../../projects';
import { HINDRANCE_CAUSE_ICONS } from '../components/hindranceCauseIcons';
import { useHindranceForm, type HindranceFormOptions } from '../hooks/useHindranceForm';
import { createHindrancesQuery } from '../infrastructure/hindrancesApi';

const CAUSE_OPTIONS = createOptions(HINDRANCE_CAUSE_LABELS).map(option => ({
  ...option,
  leading: <IconTile icon={HINDRANCE_CAUSE_ICONS[option.value]} tone="warning" />,
}));

function HindranceForm({
  project,
  ...options
}: HindranceFormOptions & { project: Project }): ReactElement {
  const today = useToday();
  const { form, mutation, submitForm } = useHindranceForm(project.id, options);
  const clearedDate = useWatch({ control: form.control, name: 'clearedDate' });
  const refusalMessage = useWriteRefusal(project, canContributeToProject);
  const conflict = mutation.conflictingRecord;
  return (
    <StackScreen
      isForm
      title={options.editedHindrance ? 'Edit hindrance' : 'New hindrance'}
      footer={
        <SubmitFooter
          label="Save hindrance"
          mutation={mutation}
          fieldErrors={form.formState.errors}
          refusalMessage={refusalMessage}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        <ProjectCaption project={project} />
        {conflict && (
          <ConflictNotice
            description={`${HINDRANCE_CAUSE_LABELS[conflict.cause]} since ${formatDate(conflict.startDate)}: “${conflict.remarks}”`}
          />
        )}
        <SelectField form={form} name="cause" label="Cause" options={CAUSE_OPTIONS} />
        <DateField form={form} name="startDate" label="Started on" maximumDate={today} />
        <DateField
          form={form}
          name="clearedDate"
          label="Cleared on"
          hint={clearedDate ? undefined : 'Leave empty while it still holds up the work.'}
          maximumDate={today}
        />
        {clearedDate && (
          <Button
            variant="link"
            label="Not cleared yet"
            className="-my-3 self-start"
            onPress={() =>
              form.setValue('clearedDate', null, { shouldDirty: true, shouldValidate: true })
            }
          />
        )}
        <TextField
          form={form}
          name="remarks"
          label="Remarks"
          placeholder="What is held up, where, and who must act"
          multiline
          characterLimit={MAX_REMARKS_LENGTH}
        />
      </ScrollBody>
    </StackScreen>
  );
}

export function HindranceFormScreen({ route }: ScreenProps<'HindranceForm'>): ReactElement {
  const { projectId, hindranceId, shouldClear } = route.params;
  const hindrances = useApiList(createHindrancesQuery(projectId));
  return (
    <ProjectGuard projectId={projectId}>
      {project => (
        <RecordFormLoader title="Hindrance" list={hindrances} recordId={hindranceId}>
          {editedHindrance => (
            <HindranceForm
              project={project}
              hindrances={hindrances.items}
              editedHindrance={editedHindrance}
              shouldClear={shouldClear}
            />
          )}
        </RecordFormLoader>
      )}
    </ProjectGuard>
  );
}
