import {
  calculateSpentAmount,
  createPastDateSchema,
  ENTRY_TYPE_LABELS,
  financialEntryFieldsSchema,
  typedAmountSchema,
  type Amount,
  type FinancialEntry,
} from '@kosmark/domain';
import { useWatch } from 'react-hook-form';
import { useRecordMutation, useToday, type RecordMutation } from '../../../shared/hooks';
import {
  formatTypedAmount,
  useConfirmation,
  useFormExit,
  useZodForm,
  type ZodForm,
} from '../../../shared/ui';
import { listEntryWarnings, type EntryFields } from '../application/entryEffects';
import { ENTRY_COLLECTION } from '../infrastructure/financeApi';

const entryFormSchema = financialEntryFieldsSchema.extend({ amount: typedAmountSchema });

interface EntryFormViewModel {
  form: ZodForm<typeof entryFormSchema>;
  mutation: RecordMutation<FinancialEntry>;
  otherEntries: FinancialEntry[];
  /** What the project will have spent after saving. Null until the amount is valid. */
  resultingSpentAmount: Amount | null;
  submitForm: () => void;
  closeForm: (toastMessage: string) => void;
}

export function useEntryForm(
  projectId: string,
  entries: FinancialEntry[],
  editedEntry: FinancialEntry | undefined,
): EntryFormViewModel {
  const requestConfirmation = useConfirmation();
  const today = useToday();
  const form = useZodForm(entryFormSchema.extend({ date: createPastDateSchema(today) }), {
    type: editedEntry?.type ?? 'running_bill',
    amount: editedEntry ? formatTypedAmount(editedEntry.amount) : '',
    date: editedEntry?.date ?? today,
    refNo: editedEntry?.refNo ?? '',
  });
  const closeForm = useFormExit(form.formState.isDirty);
  const mutation = useRecordMutation({
    collection: ENTRY_COLLECTION,
    projectId,
    editedRecord: editedEntry,
    records: entries,
    onSuccess: entry => closeForm(`${ENTRY_TYPE_LABELS[entry.type]} saved`),
  });
  const otherEntries = entries.filter(entry => entry.id !== mutation.recordId);

  async function saveEntry(fields: EntryFields): Promise<void> {
    const message = listEntryWarnings(fields, otherEntries).join('\n\n');
    const isConfirmed =
      !message ||
      (await requestConfirmation({
        title: 'Save this entry?',
        message,
        confirmLabel: 'Save anyway',
      }));
    if (isConfirmed) {
      await mutation.runAction(fields);
    }
  }

  const [type, typedAmount] = useWatch({ control: form.control, name: ['type', 'amount'] });
  const { data: amount } = typedAmountSchema.safeParse(typedAmount);

  return {
    form,
    mutation,
    otherEntries,
    resultingSpentAmount: amount ? calculateSpentAmount([...otherEntries, { type, amount }]) : null,
    submitForm: () => void form.handleSubmit(saveEntry)(),
    closeForm,
  };
}
