import {
  MAX_REMARKS_LENGTH,
  type Project,
  type stallProjectSchema,
  type StatusTransition,
} from '@kosmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useApiMutation } from '../../../shared/hooks';
import {
  ScrollBody,
  SubmitFooter,
  Text,
  TextField,
  useToast,
  type ZodForm,
} from '../../../shared/ui';
import { changeProjectStatus } from '../infrastructure/projectEditorApi';
import { PendingUpdatesNotice } from './PendingUpdatesNotice';
import { TRANSITION_WORDING } from './transitionWording';

interface TransitionFormProps {
  project: Project;
  transition: StatusTransition;
  /** Owned by the caller, so that closing the sheet keeps the typed remarks. */
  stallForm: ZodForm<typeof stallProjectSchema>;
  onChanged: () => void;
}

export function TransitionForm({
  project,
  transition,
  stallForm,
  onChanged,
}: TransitionFormProps): ReactElement {
  const showToast = useToast();
  const { label, description, successMessage } = TRANSITION_WORDING[transition];
  const mutation = useApiMutation({
    sendRequest: (api, body: { remarks?: string }) =>
      changeProjectStatus(api, project.id, transition, body),
    change: { entity: 'project', id: project.id, projectId: project.id },
    onSuccess: () => {
      showToast(successMessage);
      stallForm.reset();
      onChanged();
    },
  });
  const isStall = transition === 'stall';
  return (
    <>
      <ScrollBody>
        <Text color="secondary">{description}</Text>
        {isStall && (
          <TextField
            form={stallForm}
            name="remarks"
            label="Remarks"
            placeholder="Why has the work stopped?"
            multiline
            characterLimit={MAX_REMARKS_LENGTH}
          />
        )}
        {transition === 'close' && project.pendingUpdateCount > 0 && (
          <PendingUpdatesNotice project={project} />
        )}
      </ScrollBody>
      <View className="-mb-3 gap-2 px-4">
        <SubmitFooter
          label={label}
          mutation={mutation}
          onPress={
            isStall ? stallForm.handleSubmit(mutation.runAction) : () => mutation.runAction({})
          }
        />
      </View>
    </>
  );
}
