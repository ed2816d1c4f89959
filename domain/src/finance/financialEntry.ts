import { z } from 'zod';
import { pageQuerySchema } from '../api/pagination';
import { calendarDateSchema } from '../dates/calendar';
import { amountSchema, type Amount } from '../money/amount';
import { sumAmounts } from '../money/arithmetic';
import { createTextSchema, idSchema, timestampSchema } from '../validation/fields';

export const entryTypeSchema = z.enum(['running_bill', 'final_bill', 'advance', 'deduction']);
export type EntryType = z.infer<typeof entryTypeSchema>;

export const ENTRY_TYPE_LABELS: Record<EntryType, string> = {
  running_bill: 'Running bill',
  final_bill: 'Final bill',
  advance: 'Advance',
  deduction: 'Deduction',
};

export const financialEntrySchema = z.object({
  id: z.string(),
  projectId: z.string(),
  date: z.string(),
  amount: z.string(),
  type: entryTypeSchema,
  refNo: z.string(),
  enteredBy: z.string(),
  enteredByName: z.string(),
  /** An opening balance from an imported register. */
  isImported: z.boolean(),
  createdAt: timestampSchema,
});
export type FinancialEntry = z.infer<typeof financialEntrySchema>;

/** `date` must also satisfy `createPastDateSchema`. */
export const financialEntryFieldsSchema = z.object({
  date: calendarDateSchema,
  amount: amountSchema,
  type: entryTypeSchema,
  refNo: createTextSchema(100),
});

export const createFinancialEntrySchema = financialEntryFieldsSchema.extend({
  id: idSchema,
  projectId: idSchema,
});
export type CreateFinancialEntryInput = z.infer<typeof createFinancialEntrySchema>;

export const editFinancialEntrySchema = financialEntryFieldsSchema.partial();
export type EditFinancialEntryInput = z.infer<typeof editFinancialEntrySchema>;

export const financialEntryListQuerySchema = pageQuerySchema.extend({
  projectId: idSchema.optional(),
});

type TypedAmount = Pick<FinancialEntry, 'amount' | 'type'>;

/** Negative for a deduction. */
export function getSignedAmount({ amount, type }: TypedAmount): Amount {
  return type === 'deduction' ? `-${amount}` : amount;
}

export function calculateSpentAmount(entries: TypedAmount[]): Amount {
  return sumAmounts(entries.map(getSignedAmount));
}
