import {
  createFileRefusal,
  LEADING_ROW_COUNT,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  normalizeCellText,
  type Cell,
  type SheetRow,
} from '@kosmark/domain';

/** Limits the time and memory spent on blank rows, and allows formatting down to row 65,536. */
const MAX_ROW_NUMBER = 70_000;

type ParsedCell = Cell | boolean | null;

function normalizeCell(cell: ParsedCell): Cell {
  return typeof cell === 'string' || typeof cell === 'boolean'
    ? normalizeCellText(String(cell))
    : (cell ?? '');
}

/** Both numbers are 1-based. */
export function assertPositionInRange(rowNumber: number, columnNumber: number): void {
  if (rowNumber > MAX_ROW_NUMBER) {
    throw createFileRefusal('file_too_many_rows');
  }
  if (columnNumber > MAX_IMPORT_COLUMN_COUNT) {
    throw createFileRefusal('file_too_many_columns', rowNumber);
  }
}

/** Appends the row to `rows` unless it is blank, and throws as soon as a limit is exceeded. */
export function appendRow(rows: SheetRow[], rowNumber: number, parsedCells: ParsedCell[]): void {
  const lastFilledIndex = parsedCells.findLastIndex(cell => normalizeCell(cell) !== '');
  assertPositionInRange(rowNumber, lastFilledIndex + 1);
  if (lastFilledIndex >= 0) {
    rows.push({
      rowNumber,
      cells: parsedCells.slice(0, MAX_IMPORT_COLUMN_COUNT).map(normalizeCell),
    });
  }
  if (rows.length > LEADING_ROW_COUNT + MAX_IMPORT_ROW_COUNT) {
    throw createFileRefusal('file_too_many_rows');
  }
}
