import { MAX_REMARKS_LENGTH } from '@kosmark/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import {
  Button,
  FieldErrorPrompt,
  HeaderCaption,
  Notice,
  RefusalNotice,
  ScrollBody,
  StackScreen,
  TextField,
} from '../../../shared/ui';
import { STORAGE_FAILURE_MESSAGE, type OutboxRecord } from '../../outbox';
import { useUpdateForm, type ProjectRefusal } from '../hooks/useUpdateForm';
import { DocumentField } from './DocumentField';
import { LocationCard } from './LocationCard';
import { PhotoField } from './PhotoField';
import { PercentageCard } from './PercentageCard';

const REFUSAL_MESSAGES: Record<ProjectRefusal, string> = {
  closed: 'This project has been closed. Your update stays on this phone until it is reopened.',
  unassigned: 'This project is no longer assigned to you. Your update stays on this phone.',
};

interface UpdateFormProps {
  getInitialDraft: (currentTime: number) => OutboxRecord;
}

export function UpdateForm({ getInitialDraft }: UpdateFormProps): ReactElement {
  const viewModel = useUpdateForm(getInitialDraft);
  const { draft, project, refusal, saveStatus, form, attachments } = viewModel;
  return (
    <StackScreen
      isForm
      title={draft.replacesUpdateId ? 'Correct and resend' : 'New progress update'}
      headerRight={saveStatus === 'saved' && <HeaderCaption text="Draft saved" />}
      footer={
        <>
          {saveStatus === 'failed' && (
            <Notice tone="danger" icon={CircleAlert} message={STORAGE_FAILURE_MESSAGE} />
          )}
          {viewModel.hasFieldErrors && <FieldErrorPrompt />}
          <Button
            label="Save update"
            isBusy={viewModel.isSubmitting}
            isDisabled={attachments.isBusy}
            onPress={viewModel.submitForm}
          />
        </>
      }
    >
      <ScrollBody>
        {viewModel.isRestored && (
          <Notice
            tone="info"
            icon={Info}
            title="Your draft is safe"
            message="The phone closed Kosmark while you were adding a file. Add that file again."
          />
        )}
        {refusal && <RefusalNotice message={REFUSAL_MESSAGES[refusal]} />}
        {draft.returnReason ? (
          <Notice
            tone="danger"
            icon={Undo}
            title="Why it was returned"
            message={draft.returnReason}
          />
        ) : null}
        <LocationCard editor={viewModel.editor} />
        <PercentageCard form={form} project={project} />
        <PhotoField
          projectId={draft.projectId}
          attachments={attachments}
          hasError={viewModel.isPhotoMissing}
        />
        <TextField
          form={form}
          name="remarks"
          label="Remarks"
          placeholder="Work done since the last visit, and where"
          characterLimit={MAX_REMARKS_LENGTH}
          multiline
        />
        <DocumentField attachments={attachments} />
      </ScrollBody>
    </StackScreen>
  );
}
