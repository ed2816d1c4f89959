import {
  ENTRY_TYPE_LABELS,
  isOfficeUser,
  type FinancialEntry,
  type Project,
} from '@kosmark/domain';
import type { ReactElement } from 'react';
import { useApiList, useToday } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import {
  AmountField,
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
import { describeEntry } from '../application/entryEffects';
import { DeleteEntryButton } from '../components/DeleteEntryButton';
import { ENTRY_TYPE_STYLES } from '../components/EntryRow';
import { SpendingCard } from '../components/SpendingCard';
import { useEntryForm } from '../hooks/useEntryForm';
import { createEntriesQuery } from '../infrastructure/financeApi';

const TYPE_OPTIONS = createOptions(ENTRY_TYPE_LABELS).map(option => ({
  ...option,
  leading: <IconTile {...ENTRY_TYPE_STYLES[option.value]} />,
}));

interface EntryFormProps {
  project: Project;
  entries: FinancialEntry[];
  editedEntry: FinancialEntry | undefined;
}

function EntryForm({ project, entries, editedEntry }: EntryFormProps): ReactElement {
  const today = useToday();
  const { form, mutation, otherEntries, resultingSpentAmount, submitForm, closeForm } =
    useEntryForm(project.id, entries, editedEntry);
  const refusalMessage = useWriteRefusal(project, isOfficeUser);
  return (
    <StackScreen
      isForm
      title={editedEntry ? 'Edit financial entry' : 'New financial entry'}
      footer={
        <SubmitFooter
          label="Save entry"
          mutation={mutation}
          fieldErrors={form.formState.errors}
          refusalMessage={refusalMessage}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        <ProjectCaption project={project} />
        {mutation.conflictingRecord && (
          <ConflictNotice description={describeEntry(mutation.conflictingRecord)} />
        )}
        <SelectField
          form={form}
          name="type"
          label="Type"
          options={TYPE_OPTIONS}
          hint="Enter bills at their gross amount. A deduction is a recovery, such as of an advance or a penalty, not tax or deposit withheld."
        />
        <AmountField form={form} name="amount" label="Amount" nextField="refNo" />
        <TextField
          form={form}
          name="refNo"
          label="Reference number"
          placeholder="Bill or voucher number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DateField form={form} name="date" label="Date" maximumDate={today} />
        {resultingSpentAmount && (
          <SpendingCard
            title="Spent after saving"
            spentAmount={resultingSpentAmount}
            sanctionedCost={project.sanctionedCost}
          />
        )}
        {editedEntry && !refusalMessage && (
          <DeleteEntryButton
            entry={editedEntry}
            otherEntries={otherEntries}
            onDeleted={() => closeForm('Entry deleted')}
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}

export function FinancialEntryFormScreen({
  route,
}: ScreenProps<'FinancialEntryForm'>): ReactElement {
  const { projectId, entryId } = route.params;
  const entries = useApiList(createEntriesQuery(projectId));
  return (
    <ProjectGuard projectId={projectId}>
      {project => (
        <RecordFormLoader title="Financial entry" list={entries} recordId={entryId}>
          {editedEntry => (
            <EntryForm project={project} entries={entries.items} editedEntry={editedEntry} />
          )}
        </RecordFormLoader>
      )}
    </ProjectGuard>
  );
}
