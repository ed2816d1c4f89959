import {
  formatColumnLetters,
  getCellText,
  normalizeCellText,
  parseColumnLetters,
  type SheetRow,
} from '@kosmark/domain';
import { format, getFormatDateInfo, isPercentFormat } from 'numfmt';
import type { SheetFormatting } from './readSheetFormatting';

const CELL_RANGE = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/;
/** An unsupported format then rejects only the rows that need the formatted text. */
const FORMAT_OPTIONS = { throws: false, invalid: '#VALUE!' };
const UNROUNDED_PERCENTAGE = new Intl.NumberFormat('en', {
  style: 'percent',
  maximumFractionDigits: 6,
});

function setFormattedText(row: SheetRow, columnIndex: number, text: string): void {
  row.formattedTexts ??= {};
  row.formattedTexts[columnIndex] = normalizeCellText(text);
}

function applyNumberFormat(row: SheetRow, columnIndex: number, numberFormat: string): void {
  const cell = row.cells[columnIndex];
  if (typeof cell === 'object' && !getFormatDateInfo(numberFormat).day) {
    // Excel adds a day of its own to a typed `Jun-22`.
    setFormattedText(row, columnIndex, getCellText(cell).slice(0, 'yyyy-mm'.length));
  } else if (typeof cell === 'number' && isPercentFormat(numberFormat)) {
    row.cells[columnIndex] = UNROUNDED_PERCENTAGE.format(cell);
  } else if (typeof cell === 'number') {
    setFormattedText(row, columnIndex, format(numberFormat, cell, FORMAT_OPTIONS));
  }
}

function applyMergedRange(rowsByNumber: SheetRow[], range: string): void {
  const [, letters = '', firstRow, lastRow] = range.match(CELL_RANGE) ?? [];
  const columnIndex = parseColumnLetters(letters);
  const rowNumber = Number(firstRow);
  const value = rowsByNumber[rowNumber]?.cells[columnIndex] ?? '';
  const formattedText = rowsByNumber[rowNumber]?.formattedTexts?.[columnIndex];
  rowsByNumber.slice(rowNumber + 1, Number(lastRow) + 1).forEach(row => {
    row.inheritedCells ??= {};
    row.inheritedCells[columnIndex] = { rowNumber, value };
    if (formattedText) {
      setFormattedText(row, columnIndex, formattedText);
    }
  });
}

/** Mutates `rows`. */
export function applyFormatting(rows: SheetRow[], formatting: SheetFormatting): void {
  // Sparse at blank rows, which `forEach` skips.
  const rowsByNumber: SheetRow[] = [];
  for (const row of rows) {
    rowsByNumber[row.rowNumber] = row;
    if (formatting.hiddenRowNumbers.has(row.rowNumber)) {
      row.isHidden = true;
    }
    for (const columnIndex of row.cells.keys()) {
      const address = `${formatColumnLetters(columnIndex)}${row.rowNumber}`;
      const numberFormat = formatting.numberFormats.get(address);
      if (numberFormat) {
        applyNumberFormat(row, columnIndex, numberFormat);
      }
    }
  }
  formatting.mergedRanges.forEach(range => applyMergedRange(rowsByNumber, range));
}
