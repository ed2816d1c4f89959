import { percentageSchema, updateFieldsSchema } from '@kosmark/domain';
import { useEffect } from 'react';
import { z } from 'zod';
import { useZodForm, type ZodForm } from '../../../shared/ui';
import type { DraftEditor } from '../application/DraftEditor';

export const percentageTextSchema = z
  .string()
  .trim()
  .min(1)
  .transform(Number)
  .pipe(percentageSchema);
const formSchema = updateFieldsSchema.extend({ physicalPct: percentageTextSchema });

export type DraftForm = ZodForm<typeof formSchema>;

/** The percentage and remarks, saved to the draft as they are typed. */
export function useDraftFields(editor: DraftEditor, approvedPct: number): DraftForm {
  const draft = editor.getDraft();
  const form = useZodForm(formSchema, {
    physicalPct: String(draft.physicalPct ?? approvedPct),
    remarks: draft.remarks,
  });

  useEffect(() => {
    const subscription = form.watch(({ physicalPct, remarks = '' }, { name }) => {
      if (name === 'remarks') {
        void editor.editDraft({ remarks });
      } else if (name === 'physicalPct') {
        void editor.editDraft({
          physicalPct: percentageTextSchema.safeParse(physicalPct).data ?? null,
        });
      }
    });
    return () => subscription.unsubscribe();
  }, [editor, form]);

  return form;
}
