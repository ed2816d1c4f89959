import {
  createRuleOptions,
  findHindranceViolations,
  hindranceFieldsSchema,
  type Hindrance,
} from '@kosmark/domain';
import { useRecordMutation, useToday, type RecordMutation } from '../../../shared/hooks';
import { useFormExit, useZodForm, type ZodForm } from '../../../shared/ui';
import { HINDRANCE_COLLECTION } from '../infrastructure/hindrancesApi';

export interface HindranceFormOptions {
  hindrances: Hindrance[];
  editedHindrance: Hindrance | undefined;
  /** Opens the form with today as the cleared date. */
  shouldClear?: boolean;
}

interface HindranceFormViewModel {
  form: ZodForm<typeof hindranceFieldsSchema>;
  mutation: RecordMutation<Hindrance>;
  submitForm: () => void;
}

export function useHindranceForm(
  projectId: string,
  { hindrances, editedHindrance, shouldClear }: HindranceFormOptions,
): HindranceFormViewModel {
  const today = useToday();
  const schema = hindranceFieldsSchema.superRefine((fields, context) => {
    for (const { rule, path } of findHindranceViolations(fields, today)) {
      context.addIssue({ code: 'custom', ...createRuleOptions(rule, path) });
    }
  });
  const form = useZodForm(schema, {
    cause: editedHindrance?.cause,
    startDate: editedHindrance?.startDate ?? today,
    clearedDate: shouldClear ? today : (editedHindrance?.clearedDate ?? null),
    remarks: editedHindrance?.remarks ?? '',
  });
  const closeForm = useFormExit(form.formState.isDirty);
  const mutation = useRecordMutation({
    collection: HINDRANCE_COLLECTION,
    projectId,
    editedRecord: editedHindrance,
    records: hindrances,
    onSuccess: () => closeForm('Hindrance saved'),
  });

  return { form, mutation, submitForm: () => void form.handleSubmit(mutation.runAction)() };
}
