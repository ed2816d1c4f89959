import { findIgnoreCause } from './classifyRow';
import { CodeAllocator } from './CodeAllocator';
import { findUnconvertedDate, isMonthFirstDate } from './dateCells';
import { createFileRefusal } from './fileRefusals';
import { splitTable, type SheetTable } from './header';
import type { ImportSettings } from './importSettings';
import type { OmittedRow, RowCause } from './importSummary';
import { inferPercentageScale } from './percentageCells';
import { readProjectRow, type RegisterRow, type SheetContext } from './readProjectRow';
import { createAlignmentCheck, createMergedAmountCheck } from './rowLayout';
import {
  getCell,
  getCellExcerpt,
  listFilledTexts,
  MAX_IMPORT_ROW_COUNT,
  type Cell,
  type SheetRow,
} from './sheet';
import { createGroupNameParser } from './textCells';

function createSheetContext(table: SheetTable, settings: ImportSettings): SheetContext {
  const { columns, repeatedCodePolicy } = settings;
  const codeCells = table.bodyRows.map(row => getCell(row, columns.code));
  const projectRows = table.bodyRows.filter(row => !findIgnoreCause(row, table, columns));
  const listDateCells = (row: SheetRow): Cell[] =>
    [columns.startDate, columns.targetDate].map(index => getCell(row, index));
  const findRowNumber = (isMatch: (dateCell: Cell) => boolean): number | undefined =>
    projectRows.find(row => listDateCells(row).some(isMatch))?.rowNumber;
  const unconvertedDate = findUnconvertedDate(projectRows.flatMap(listDateCells));
  return {
    ...settings,
    codeAllocator: new CodeAllocator(codeCells, repeatedCodePolicy),
    parseScheme: createGroupNameParser('scheme'),
    parseContractor: createGroupNameParser('contractor'),
    monthFirstRowNumber: findRowNumber(isMonthFirstDate),
    unconvertedDateRowNumber: findRowNumber(cell => cell === unconvertedDate),
    inferredScale: inferPercentageScale(projectRows.map(row => getCell(row, columns.physicalPct))),
    findMisalignment: createAlignmentCheck(table.titles, projectRows),
    listMergedAmountIssues: createMergedAmountCheck(columns, projectRows),
  };
}

function createIgnoredRow(row: SheetRow, cause: RowCause): OmittedRow {
  return {
    outcome: 'ignored',
    rowNumber: row.rowNumber,
    code: '',
    excerpt: getCellExcerpt(listFilledTexts(row).join(' · ')),
    amount: null,
    issues: [{ cause }],
  };
}

/** Returns one result for each row below the header, in row order. */
export function readRegister(rows: SheetRow[], settings: ImportSettings): RegisterRow[] {
  const table = splitTable(rows, settings);
  if (table.bodyRows.length > MAX_IMPORT_ROW_COUNT) {
    throw createFileRefusal('file_too_many_rows');
  }
  const context = createSheetContext(table, settings);
  return table.bodyRows.map(row => {
    const ignoreCause = findIgnoreCause(row, table, settings.columns);
    return ignoreCause ? createIgnoredRow(row, ignoreCause) : readProjectRow(row, context);
  });
}
