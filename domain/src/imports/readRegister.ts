import { groupBy, maxBy } from 'es-toolkit/array';
import { findIgnoreCause } from './classifyRow';
import { CodeAllocator } from './CodeAllocator';
import { isMonthFirstDate } from './dateCells';
import { createFileRefusal } from './fileRefusals';
import { splitTable, type SheetTable } from './header';
import type { ImportSettings } from './importSettings';
import type { OmittedRow, RowCause } from './importSummary';
import { readProjectRow, type RegisterRow, type SheetContext } from './readProjectRow';
import {
  getCell,
  getCellExcerpt,
  listFilledTexts,
  MAX_IMPORT_ROW_COUNT,
  type SheetRow,
} from './sheet';
import { suggestPercentageScale } from './suggestUnits';
import { createGroupNameParser } from './textCells';

/** An unquoted delimiter makes a CSV row longer than the others, even if its last cells are blank. */
function createExtraCellCheck({ titles, bodyRows }: SheetTable): SheetContext['hasExtraCells'] {
  const rowsByLength = Object.values(groupBy(bodyRows, row => row.cells.length));
  const modalLength = maxBy(rowsByLength, rows => rows.length)?.[0]?.cells.length ?? 0;
  const maxLength = Math.max(titles.length, modalLength);
  return ({ cells }) =>
    cells.length > maxLength || cells.slice(titles.length).some(cell => cell !== '');
}

function createSheetContext(table: SheetTable, settings: ImportSettings): SheetContext {
  const { columns, repeatedCodePolicy } = settings;
  const codeCells = table.bodyRows.map(row => getCell(row, columns.code));
  const monthFirstRow = table.bodyRows.find(row =>
    [columns.startDate, columns.targetDate].some(index => isMonthFirstDate(getCell(row, index))),
  );
  return {
    ...settings,
    codeAllocator: new CodeAllocator(codeCells, repeatedCodePolicy),
    parseScheme: createGroupNameParser('scheme'),
    parseContractor: createGroupNameParser('contractor'),
    monthFirstRowNumber: monthFirstRow?.rowNumber,
    inferredScale: suggestPercentageScale(table, columns.physicalPct),
    hasExtraCells: createExtraCellCheck(table),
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
