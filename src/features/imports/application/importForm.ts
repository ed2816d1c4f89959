import {
  amountFieldSchema,
  detectHeader,
  findIgnoreCause,
  importFieldSchema,
  importSettingsSchema,
  normalizeTypedAmount,
  splitTable,
  suggestColumns,
  suggestPercentageScale,
  suggestUnit,
  type CalendarDate,
  type HeaderRange,
  type SheetOutline,
  type SheetTable,
} from '@kosmark/domain';
import { mapValues, pickBy } from 'es-toolkit/object';
import { z } from 'zod';
import type { ZodForm } from '../../../shared/ui';

export interface HeaderSelection extends HeaderRange {
  sheetIndex: number;
}

/** By field. The empty string means that nothing is chosen. */
type FieldTexts = Record<string, string>;

interface MappingValues extends HeaderSelection {
  columns: FieldTexts;
  units: FieldTexts;
  percentageScale: string;
}

interface ImportFormValues extends MappingValues {
  defaults: FieldTexts;
  asOfDate: CalendarDate;
  repeatedCodePolicy: string;
}

function omitBlankTexts(texts: FieldTexts): Partial<FieldTexts> {
  return pickBy(texts, text => text.trim() !== '');
}

function convertToSettings({ columns, units, defaults, ...values }: ImportFormValues): unknown {
  const sanctionedCost = normalizeTypedAmount(defaults.sanctionedCost ?? '');
  return {
    ...values,
    columns: mapValues(omitBlankTexts(columns), Number),
    units: omitBlankTexts(units),
    defaults: omitBlankTexts({ ...defaults, sanctionedCost }),
  };
}

export const importFormSchema = z.transform(convertToSettings).pipe(importSettingsSchema);
export type ImportForm = ZodForm<typeof importFormSchema>;

export function suggestHeader(sheets: SheetOutline[], sheetIndex: number): HeaderSelection {
  const { headerRowNumber, headerRowCount } = detectHeader(sheets[sheetIndex]?.leadingRows ?? []);
  return { sheetIndex, headerRowNumber, headerRowCount };
}

/** Keeps only the body rows that describe projects, so that their cells can serve as examples. */
export function getSampleTable(sheets: SheetOutline[], header: HeaderSelection): SheetTable {
  const table = splitTable(sheets[header.sheetIndex]?.leadingRows ?? [], header);
  return { ...table, bodyRows: table.bodyRows.filter(row => !findIgnoreCause(row, table, {})) };
}

export function suggestMapping(sheets: SheetOutline[], header: HeaderSelection): MappingValues {
  const table = getSampleTable(sheets, header);
  const columns = suggestColumns(table.titles);
  const suggestUnitText = (columnIndex: number | undefined): string =>
    columnIndex === undefined ? '' : (suggestUnit(table, columnIndex) ?? '');
  return {
    ...header,
    columns: Object.fromEntries(
      importFieldSchema.options.map(field => [field, String(columns[field] ?? '')]),
    ),
    units: Object.fromEntries(
      amountFieldSchema.options.map(field => [field, suggestUnitText(columns[field])]),
    ),
    percentageScale: suggestPercentageScale(table, columns.physicalPct),
  };
}

/** Starts on the sheet that most resembles a register, which skips a cover or an abstract. */
export function createInitialValues(sheets: SheetOutline[], today: CalendarDate): ImportFormValues {
  const fieldCounts = sheets.map(sheet => detectHeader(sheet.leadingRows).fieldCount);
  const sheetIndex = fieldCounts.indexOf(Math.max(...fieldCounts));
  return {
    ...suggestMapping(sheets, suggestHeader(sheets, sheetIndex)),
    defaults: { workType: '', scheme: '', sanctionedCost: '', startDate: '', targetDate: '' },
    asOfDate: today,
    repeatedCodePolicy: 'reject',
  };
}
