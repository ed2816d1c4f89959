import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendar';
import { projectFieldsSchema } from '../projects/projectInputs';

export const importFieldSchema = z.enum([
  'code',
  'name',
  'workType',
  'scheme',
  'sanctionedCost',
  'startDate',
  'targetDate',
  'contractor',
  'lat',
  'lng',
  'physicalPct',
  'spentUpToLastMarch',
  'spentThisYear',
]);
export type ImportField = z.infer<typeof importFieldSchema>;

export const amountFieldSchema = importFieldSchema.extract([
  'sanctionedCost',
  'spentUpToLastMarch',
  'spentThisYear',
]);
export type ImportAmountField = z.infer<typeof amountFieldSchema>;

const amountUnitSchema = z.enum(['rupees', 'lakh', 'crore']);
export type AmountUnit = z.infer<typeof amountUnitSchema>;

/** 45% is 45 on the `percent` scale, and 0.45, as a workbook stores it, on the `fraction` scale. */
const percentageScaleSchema = z.enum(['percent', 'fraction']);
export type PercentageScale = z.infer<typeof percentageScaleSchema>;

const FIELDS_REQUIRING_COLUMN = ['code', 'name'] as const;
const DEFAULT_FIELD_MASK = {
  workType: true,
  scheme: true,
  sanctionedCost: true,
  startDate: true,
  targetDate: true,
} as const;
const defaultsSchema = projectFieldsSchema.pick(DEFAULT_FIELD_MASK).partial();

const settingsFieldsSchema = z.object({
  sheetIndex: z.int().min(0).default(0),
  headerRowNumber: z.int().min(1),
  headerRowCount: z.int().min(1).max(2).default(1),
  /** The 0-based column index of each mapped field. */
  columns: z.partialRecord(importFieldSchema, z.int().min(0)),
  units: z.partialRecord(amountFieldSchema, amountUnitSchema),
  percentageScale: percentageScaleSchema.default('percent'),
  /** For a required field whose column is unmapped or whose cell is blank. */
  defaults: defaultsSchema.default({}),
  /** The date of the opening figures, which also determines their financial year. */
  asOfDate: calendarDateSchema,
  repeatedCodePolicy: z.enum(['reject', 'suffix']).default('reject'),
});
export type ImportSettings = z.infer<typeof settingsFieldsSchema>;
export type ColumnMapping = ImportSettings['columns'];
export type HeaderRange = Pick<ImportSettings, 'headerRowNumber' | 'headerRowCount'>;

function listMissingPaths({ columns, units, defaults }: ImportSettings): string[][] {
  const isMapped = (field: ImportField): boolean => columns[field] !== undefined;
  const fieldsWithoutColumn = FIELDS_REQUIRING_COLUMN.filter(field => !isMapped(field));
  const fieldsWithoutUnit = amountFieldSchema.options.filter(
    field => isMapped(field) && !units[field],
  );
  const fieldsWithoutDefault = defaultsSchema
    .keyof()
    .options.filter(field => !isMapped(field) && !defaults[field]);
  return [
    ...fieldsWithoutColumn.map(field => ['columns', field]),
    ...fieldsWithoutUnit.map(field => ['units', field]),
    ...fieldsWithoutDefault.map(field => ['defaults', field]),
  ];
}

export const importSettingsSchema = settingsFieldsSchema.check(({ value, issues }) => {
  for (const path of listMissingPaths(value)) {
    // zod reports a missing property with this issue, which forms show as a required value.
    issues.push({ code: 'invalid_type', expected: 'a value', input: undefined, path });
  }
});
