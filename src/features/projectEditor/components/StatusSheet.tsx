import {
  MAX_REMARKS_LENGTH,
  stallProjectSchema,
  type Project,
  type StatusTransition,
} from '@kosmark/domain';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import {
  ScrollBody,
  Sheet,
  SubmitFooter,
  Text,
  TextField,
  type MenuItem,
  type ZodForm,
} from '../../../shared/ui';
import { useStatusTransition } from '../hooks/useStatusTransition';
import { PendingUpdatesNotice } from './PendingUpdatesNotice';

export const TRANSITION_WORDING: Record<
  StatusTransition,
  Omit<Required<MenuItem>, 'onPress'> & { verb: string }
> = {
  stall: {
    label: 'Mark as stalled',
    verb: 'Stall',
    description: 'Everyone on the project sees that work has stopped, and why.',
    icon: CirclePause,
    tone: 'warning',
  },
  resume: {
    label: 'Resume project',
    verb: 'Resume',
    description: 'The status follows the approved progress again.',
    icon: CirclePlay,
    tone: 'success',
  },
  close: {
    label: 'Close project',
    verb: 'Close',
    description: 'It becomes read-only and accepts no updates or payments.',
    icon: Lock,
    tone: 'accent',
  },
  reopen: {
    label: 'Reopen project',
    verb: 'Reopen',
    description: 'It returns to Completed and accepts changes again.',
    icon: LockOpen,
    tone: 'success',
  },
};

interface StatusSheetProps {
  project: Project;
  transition: StatusTransition;
  /** Owned by the caller, so that closing the sheet keeps the typed remarks. */
  stallForm: ZodForm<typeof stallProjectSchema>;
  onClose: () => void;
}

export function StatusSheet({
  project,
  transition,
  stallForm,
  onClose,
}: StatusSheetProps): ReactElement {
  const { label, verb, description } = TRANSITION_WORDING[transition];
  const mutation = useStatusTransition(project, transition, () => {
    stallForm.reset();
    onClose();
  });
  const submitTransition =
    transition === 'stall'
      ? stallForm.handleSubmit(mutation.runAction)
      : (): Promise<void> => mutation.runAction({});
  return (
    <Sheet
      title={`${verb} ${project.code}?`}
      onClose={onClose}
      footer={<SubmitFooter label={label} mutation={mutation} onPress={submitTransition} />}
    >
      <ScrollBody>
        <Text color="secondary">{description}</Text>
        {transition === 'stall' && (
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
    </Sheet>
  );
}
