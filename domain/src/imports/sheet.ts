import { z } from 'zod';

export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_IMPORT_COLUMN_COUNT = 100;
export const MAX_IMPORT_SHEET_COUNT = 50;
/** The header must be among this many non-blank rows at the top of a sheet. */
export const LEADING_ROW_COUNT = 30;
const MAX_EXCERPT_LENGTH = 160;
const UNMAPPED_COLUMN_INDEX = -1;

/** Only a workbook has numbers and dates. A blank cell is the empty string. */
export type Cell = string | number | Date;

export interface SheetRow {
  /** As a spreadsheet shows it: 1-based, counting blank rows. */
  rowNumber: number;
  cells: Cell[];
  /** By column index, the text of a number with a custom format, or of a date that shows no day. */
  formattedTexts?: Record<number, string>;
  /** By column index, the top cell of a merged range that extends down into this row. */
  inheritedCells?: Record<number, { rowNumber: number; value: Cell }>;
  isHidden?: boolean;
}

/** `rows` omits blank rows. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

const sheetOutlineSchema = z.object({
  name: z.string(),
  rowCount: z.number(),
  leadingRows: z.array(z.object({ rowNumber: z.number(), cells: z.array(z.string()) })),
});
export type SheetOutline = z.infer<typeof sheetOutlineSchema>;

export const fileOutlineSchema = z.object({ sheets: z.array(sheetOutlineSchema) });
export type FileOutline = z.infer<typeof fileOutlineSchema>;

// Zero-width joiners stay, because they affect the shaping of Indic scripts.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060]/g;

/** Line breaks and non-breaking spaces become single spaces. */
export function normalizeCellText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

export function getCellText(cell: Cell = ''): string {
  // A workbook's dates have no time zone and are parsed as UTC. An invalid one serialises as null.
  return typeof cell === 'object' ? (cell.toJSON() ?? '#DATE!').slice(0, 10) : String(cell);
}

export function getCellExcerpt(cell: Cell = ''): string {
  const text = getCellText(cell);
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

export function listFilledTexts({ cells }: SheetRow): string[] {
  return cells.filter(cell => cell !== '').map(getCellExcerpt);
}

const BLANK_MARKER = /^([-–—.]+|nil|null|none|n[./]?a\.?|निरंक)$/i;

/** Resolves a merged cell. An unmapped column, or a marker such as `NA`, gives the empty string. */
export function getCell(row: SheetRow, columnIndex: number = UNMAPPED_COLUMN_INDEX): Cell {
  const cell = row.inheritedCells?.[columnIndex]?.value ?? row.cells[columnIndex] ?? '';
  return typeof cell === 'string' && BLANK_MARKER.test(cell) ? '' : cell;
}

export function getFormattedText(
  row: SheetRow,
  columnIndex: number = UNMAPPED_COLUMN_INDEX,
): string | undefined {
  return row.formattedTexts?.[columnIndex];
}

/** Returns the number of the row that stores the cell, which is the top row of a merged range. */
export function getSourceRowNumber(
  row: SheetRow,
  columnIndex: number = UNMAPPED_COLUMN_INDEX,
): number {
  return row.inheritedCells?.[columnIndex]?.rowNumber ?? row.rowNumber;
}

export function isInheritedCell(row: SheetRow, columnIndex: number | undefined): boolean {
  return getSourceRowNumber(row, columnIndex) !== row.rowNumber;
}

export function outlineSheet({ name, rows }: Sheet): SheetOutline {
  return {
    name,
    rowCount: rows.length,
    leadingRows: rows
      .slice(0, LEADING_ROW_COUNT)
      .map(({ rowNumber, cells }) => ({ rowNumber, cells: cells.map(getCellExcerpt) })),
  };
}
