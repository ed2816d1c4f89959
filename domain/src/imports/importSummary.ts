import { z } from 'zod';
import { projectSchema } from '../projects/project';
import { importFieldSchema } from './importSettings';
import type { Cell } from './sheet';

const rowCauseSchema = z.enum([
  // Rejected
  'value_missing',
  'formula_error',
  'ditto_mark',
  'text_too_long',
  'text_corrupted',
  'code_converted',
  'code_repeated',
  'work_type_unknown',
  'amount_format',
  'amount_not_positive',
  'amount_too_large',
  'amount_in_rupees',
  'amount_scaled',
  'amount_merged',
  'date_format',
  'date_impossible',
  'date_month_first',
  'date_ambiguous',
  'date_swapped',
  'date_serial',
  'target_before_start',
  'percentage_format',
  'percentage_ambiguous',
  'location_invalid',
  'extra_cells',
  'missing_cells',
  'hidden_row',
  // Skipped
  'code_exists',
  // Ignored
  'subtotal_row',
  'heading_row',
  'header_row',
  'continuation_row',
]);
export type RowCause = z.infer<typeof rowCauseSchema>;

const rowIssueSchema = z.object({
  cause: rowCauseSchema,
  field: importFieldSchema.optional(),
  /** An excerpt of the cell. */
  text: z.string().optional(),
  /** `code_repeated`: the first row with the code. Otherwise, the row that makes a date ambiguous. */
  relatedRowNumber: z.number().optional(),
});
export type RowIssue = z.infer<typeof rowIssueSchema>;

export type CellResult<Value> = { value: Value } | Pick<RowIssue, 'cause' | 'relatedRowNumber'>;
export type CellParser<Value> = (cell: Cell) => CellResult<Value>;

/** A `skipped` row has a code that already exists. An `ignored` row describes no project. */
export const rowOutcomeSchema = z.enum(['imported', 'rejected', 'skipped', 'ignored']);
export type RowOutcome = z.infer<typeof rowOutcomeSchema>;

const omittedRowSchema = z.object({
  rowNumber: z.number(),
  outcome: rowOutcomeSchema.exclude(['imported']),
  code: z.string(),
  /** The start of the name or, for an ignored row, of its cells. */
  excerpt: z.string(),
  /** The sanctioned cost. Null when it is blank or unreadable, and for an ignored row. */
  amount: z.string().nullable(),
  issues: z.array(rowIssueSchema),
});
export type OmittedRow = z.infer<typeof omittedRowSchema>;

const sampleRowSchema = projectSchema
  .pick({
    code: true,
    name: true,
    workType: true,
    scheme: true,
    contractor: true,
    sanctionedCost: true,
    startDate: true,
    targetDate: true,
    lat: true,
    lng: true,
    physicalPct: true,
    spentAmount: true,
  })
  .extend({ rowNumber: z.number() });
export type SampleRow = z.infer<typeof sampleRowSchema>;

export const importSummarySchema = z.object({
  /** `amount` is the exact sum of the readable sanctioned costs. */
  totals: z.record(rowOutcomeSchema, z.object({ rowCount: z.number(), amount: z.string() })),
  /** The opening expenditure of the imported rows. */
  spentAmount: z.string(),
  /** How many imported rows take each default. */
  appliedDefaults: z.array(z.object({ field: importFieldSchema, rowCount: z.number() })),
  /** The first imported rows, as parsed. */
  sampleRows: z.array(sampleRowSchema),
  /** Every non-blank row below the header that is not imported. */
  omittedRows: z.array(omittedRowSchema),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;
