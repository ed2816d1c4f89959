import { maxBy, partition } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { HeaderRange } from './importSettings';
import { getCellExcerpt, listFilledTexts, type Cell, type SheetRow } from './sheet';
import { suggestColumns } from './suggestColumns';

/** The rows of a sheet, split at its header. */
export interface SheetTable {
  titleRows: SheetRow[];
  headerRows: SheetRow[];
  bodyRows: SheetRow[];
  /** One for each column; empty for a column without a title. */
  titles: string[];
}

interface ScoredHeader extends HeaderRange {
  /** The number of fields that its titles suggest. */
  fieldCount: number;
}

const MAX_SHEET_TITLE_CELL_COUNT = 2;
const NUMBER_OR_DATE = /^[\d०-९][\d०-९.,/ %-]*$/;
const PARENTHESIZED_TEXT = /^\(.*\)$/;

/** A merged cell has its text only in its first column, so that text extends over its subtitles. */
function joinTitles(upperCells: Cell[] = [], lowerCells: Cell[] = []): string[] {
  let groupTitle = '';
  return range(Math.max(upperCells.length, lowerCells.length)).map(columnIndex => {
    const upperTitle = getCellExcerpt(upperCells[columnIndex]);
    const lowerTitle = getCellExcerpt(lowerCells[columnIndex]);
    groupTitle = lowerTitle ? upperTitle || groupTitle : '';
    return lowerTitle ? `${groupTitle} ${lowerTitle}`.trim() : upperTitle;
  });
}

export function splitTable(
  rows: SheetRow[],
  { headerRowNumber, headerRowCount }: HeaderRange,
): SheetTable {
  const bodyRowNumber = headerRowNumber + headerRowCount;
  const headerRows = rows.filter(
    ({ rowNumber }) => rowNumber >= headerRowNumber && rowNumber < bodyRowNumber,
  );
  return {
    titleRows: rows.filter(({ rowNumber }) => rowNumber < headerRowNumber),
    headerRows,
    bodyRows: rows.filter(({ rowNumber }) => rowNumber >= bodyRowNumber),
    titles: joinTitles(headerRows[0]?.cells, headerRows[1]?.cells),
  };
}

/** A subtitle row leaves the first title blank, and has several titles or only a `(unit)`. */
function isSubtitleRow(row: SheetRow, upperRow: SheetRow): boolean {
  const texts = listFilledTexts(row);
  const firstColumnIndex = row.cells.findIndex(cell => cell !== '');
  return (
    firstColumnIndex > upperRow.cells.findIndex(cell => cell !== '') &&
    !texts.some(text => NUMBER_OR_DATE.test(text)) &&
    (texts.length > 1 || texts.every(text => PARENTHESIZED_TEXT.test(text)))
  );
}

function listCandidates(rows: SheetRow[], row: SheetRow): HeaderRange[] {
  const nextRow = rows.find(({ rowNumber }) => rowNumber === row.rowNumber + 1);
  const rowCounts = nextRow && isSubtitleRow(nextRow, row) ? [2, 1] : [1];
  return rowCounts.map(headerRowCount => ({ headerRowNumber: row.rowNumber, headerRowCount }));
}

function countFields(rows: SheetRow[], header: HeaderRange): number {
  return Object.keys(suggestColumns(splitTable(rows, header).titles)).length;
}

/** Returns the row, or pair of rows, whose titles suggest the most fields. */
export function detectHeader(leadingRows: SheetRow[]): ScoredHeader {
  // `maxBy` returns the first of equal candidates, so possible sheet titles are ordered last.
  const [wideRows, narrowRows] = partition(
    leadingRows,
    row => listFilledTexts(row).length > MAX_SHEET_TITLE_CELL_COUNT,
  );
  const candidates = [...wideRows, ...narrowRows]
    .flatMap(row => listCandidates(leadingRows, row))
    .map(header => ({ ...header, fieldCount: countFields(leadingRows, header) }));
  const bestCandidate = maxBy(candidates, candidate => candidate.fieldCount);
  return bestCandidate ?? { headerRowNumber: 1, headerRowCount: 1, fieldCount: 0 };
}
