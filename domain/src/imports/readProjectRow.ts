import type { CalendarDate } from '../dates/calendar';
import type { OptionalCoordinates } from '../geography/coordinates';
import type { Amount } from '../money/amount';
import { sumAmounts } from '../money/arithmetic';
import { findScheduleViolations } from '../projects/plan';
import type { WorkType } from '../projects/project';
import {
  isScaledByFormat,
  parseAmountCell,
  parseCostCell,
  parseExpenditureCell,
  ZERO_AMOUNT,
} from './amountCells';
import type { CodeAllocator } from './CodeAllocator';
import { canSwapDayAndMonth, parseDateCell } from './dateCells';
import type {
  ImportAmountField,
  ImportField,
  ImportSettings,
  PercentageScale,
} from './importSettings';
import type { CellParser, OmittedRow, SampleRow } from './importSummary';
import { parsePercentageCell } from './percentageCells';
import type { AlignmentCheck, MergedAmountCheck } from './rowLayout';
import { findPlaceholderCause, RowReader } from './RowReader';
import { getCellExcerpt, isInheritedCell, type SheetRow } from './sheet';
import { parseLocationCells, parseTextCell, parseWorkTypeCell } from './textCells';

interface OpeningFigures {
  physicalPct: number;
  spentUpToLastMarch: Amount;
  spentThisYear: Amount;
  spentAmount: Amount;
}

export type ImportedValues = SampleRow & OpeningFigures;

/** A row below the header, before its code is compared with the stored projects. */
export type RegisterRow =
  OmittedRow | { outcome: 'imported'; values: ImportedValues; defaultedFields: ImportField[] };

/** The settings, with the parsers and checks that depend on the other rows of the sheet. */
export interface SheetContext extends ImportSettings {
  codeAllocator: CodeAllocator;
  parseScheme: CellParser<string>;
  parseContractor: CellParser<string>;
  /** The first row with a date such as `6/25/2022`. */
  monthFirstRowNumber: number | undefined;
  /** The row of the text that `findUnconvertedDate` returns. */
  unconvertedDateRowNumber: number | undefined;
  inferredScale: PercentageScale;
  findMisalignment: AlignmentCheck;
  listMergedAmountIssues: MergedAmountCheck;
}

/** The default also replaces a value that names no single type, such as `Civil Works`. */
function readWorkType(reader: RowReader, { defaults }: SheetContext): WorkType | undefined {
  const cell = reader.getFieldCell('workType');
  const isUnknown =
    'cause' in parseWorkTypeCell(cell) && !findPlaceholderCause(getCellExcerpt(cell));
  return defaults.workType && isUnknown
    ? reader.applyDefault('workType', defaults.workType)
    : reader.readRequiredField('workType', parseWorkTypeCell);
}

function readDescription(
  reader: RowReader,
  context: SheetContext,
): Pick<SampleRow, 'name' | 'workType' | 'scheme' | 'contractor'> | null {
  const name = reader.readRequiredField('name', cell => parseTextCell(cell, 'name'));
  const workType = readWorkType(reader, context);
  const scheme = reader.readRequiredField('scheme', context.parseScheme, context.defaults.scheme);
  const contractor = reader.readOptionalField('contractor', context.parseContractor) ?? null;
  return name && workType && scheme ? { name, workType, scheme, contractor } : null;
}

function createDateParser({
  monthFirstRowNumber,
  unconvertedDateRowNumber,
}: SheetContext): CellParser<CalendarDate> {
  return cell =>
    unconvertedDateRowNumber && canSwapDayAndMonth(cell)
      ? { cause: 'date_swapped', relatedRowNumber: unconvertedDateRowNumber }
      : parseDateCell(cell, monthFirstRowNumber);
}

function readSchedule(
  reader: RowReader,
  context: SheetContext,
): Pick<SampleRow, 'startDate' | 'targetDate'> | null {
  const parseDate = createDateParser(context);
  const startDate = reader.readRequiredField('startDate', parseDate, context.defaults.startDate);
  const targetDate = reader.readRequiredField('targetDate', parseDate, context.defaults.targetDate);
  if (!startDate || !targetDate) {
    return null;
  }
  if (findScheduleViolations({ startDate, targetDate, milestones: [] }).length > 0) {
    reader.issues.push({ cause: 'target_before_start', field: 'targetDate', text: targetDate });
  }
  return { startDate, targetDate };
}

function readLocation(reader: RowReader): OptionalCoordinates | null {
  const latCell = reader.getFieldCell('lat');
  const lngCell = reader.getFieldCell('lng');
  const result = parseLocationCells(latCell, lngCell);
  if ('cause' in result) {
    reader.issues.push({ ...result, text: [latCell, lngCell].map(getCellExcerpt).join(', ') });
    return null;
  }
  return result.value;
}

function createAmountParser(
  reader: RowReader,
  field: ImportAmountField,
  { units }: SheetContext,
): CellParser<Amount> {
  const unit = units[field] ?? 'rupees';
  const parseCell = field === 'sanctionedCost' ? parseCostCell : parseExpenditureCell;
  const formattedText = reader.getFormattedText(field);
  return cell =>
    formattedText && isScaledByFormat(cell, formattedText, unit)
      ? { cause: 'amount_scaled' }
      : parseCell(cell, unit);
}

function readOpeningFigures(reader: RowReader, context: SheetContext): OpeningFigures {
  const { percentageScale, inferredScale } = context;
  const readExpenditure = (field: ImportAmountField): Amount =>
    reader.readOptionalField(field, createAmountParser(reader, field, context)) ?? ZERO_AMOUNT;
  const physicalPct = reader.readOptionalField('physicalPct', cell =>
    parsePercentageCell(cell, percentageScale, inferredScale),
  );
  const spentUpToLastMarch = readExpenditure('spentUpToLastMarch');
  const spentThisYear = readExpenditure('spentThisYear');
  const spentAmount = sumAmounts([spentUpToLastMarch, spentThisYear]);
  return { physicalPct: physicalPct ?? 0, spentUpToLastMarch, spentThisYear, spentAmount };
}

function readValues(
  reader: RowReader,
  rowNumber: number,
  context: SheetContext,
): ImportedValues | null {
  const { codeAllocator, defaults } = context;
  const code = reader.readRequiredField('code', cell =>
    codeAllocator.allocateCode(cell, rowNumber),
  );
  const description = readDescription(reader, context);
  const sanctionedCost = reader.readRequiredField(
    'sanctionedCost',
    createAmountParser(reader, 'sanctionedCost', context),
    defaults.sanctionedCost,
  );
  const schedule = readSchedule(reader, context);
  const location = readLocation(reader);
  const figures = readOpeningFigures(reader, context);
  return code && description && sanctionedCost && schedule && location
    ? { rowNumber, code, ...description, sanctionedCost, ...schedule, ...location, ...figures }
    : null;
}

export function readProjectRow(row: SheetRow, context: SheetContext): RegisterRow {
  const reader = new RowReader(row, context.columns);
  const values = readValues(reader, row.rowNumber, context);
  reader.issues.push(...context.listMergedAmountIssues(row));
  if (row.isHidden) {
    reader.issues.push({ cause: 'hidden_row' });
  }
  const misalignment = context.findMisalignment(row);
  if (values && reader.issues.length === 0 && !misalignment) {
    return { outcome: 'imported', values, defaultedFields: reader.defaultedFields };
  }
  const costUnit = context.units.sanctionedCost ?? 'rupees';
  const cost = parseAmountCell(reader.getFieldCell('sanctionedCost'), costUnit);
  // A misaligned row has another value in the column, and a merged cost counts in its top row.
  const hasOwnCost = !misalignment && !isInheritedCell(row, context.columns.sanctionedCost);
  return {
    outcome: 'rejected',
    rowNumber: row.rowNumber,
    code: getCellExcerpt(reader.getFieldCell('code')),
    excerpt: getCellExcerpt(reader.getFieldCell('name')),
    amount: 'value' in cost && hasOwnCost ? cost.value : null,
    issues: misalignment ? [{ cause: misalignment }] : reader.issues,
  };
}
