import { groupBy, maxBy } from 'es-toolkit/array';
import { amountFieldSchema, type ColumnMapping } from './importSettings';
import type { RowCause, RowIssue } from './importSummary';
import { getCell, getCellExcerpt, getSourceRowNumber, type SheetRow } from './sheet';

export type AlignmentCheck = (row: SheetRow) => RowCause | null;
export type MergedAmountCheck = (row: SheetRow) => RowIssue[];

/**
 * An extra or missing delimiter shifts the later cells of a CSV row. Trailing delimiters do not,
 * provided that the header or most of `rows` have them.
 */
export function createAlignmentCheck(titles: string[], rows: SheetRow[]): AlignmentCheck {
  const hasExtraValue = ({ cells }: SheetRow): boolean =>
    cells.slice(titles.length).some(cell => cell !== '');
  const lengths = rows.filter(row => !hasExtraValue(row)).map(row => row.cells.length);
  const lengthGroups = Object.values(groupBy(lengths, length => length));
  const modalLength = maxBy(lengthGroups, group => group.length)?.[0] ?? 0;
  const titledColumnCount = titles.map(Boolean).lastIndexOf(true) + 1;
  return row => {
    if (row.cells.length > Math.max(titles.length, modalLength) || hasExtraValue(row)) {
      return 'extra_cells';
    }
    return row.cells.length < Math.max(titledColumnCount, modalLength) ? 'missing_cells' : null;
  };
}

/** An amount that is merged over several of `rows` may be their sum or the amount of each. */
export function createMergedAmountCheck(
  columns: ColumnMapping,
  rows: SheetRow[],
): MergedAmountCheck {
  const issuesByRow = new Map<SheetRow, RowIssue[]>(rows.map(row => [row, []]));
  for (const field of amountFieldSchema.options) {
    const filledRows = rows.filter(row => getCell(row, columns[field]) !== '');
    const rowsBySource = groupBy(filledRows, row => getSourceRowNumber(row, columns[field]));
    const mergedGroups = Object.values(rowsBySource).filter(group => group.length > 1);
    for (const row of mergedGroups.flat()) {
      const text = getCellExcerpt(getCell(row, columns[field]));
      issuesByRow.get(row)?.push({ cause: 'amount_merged', field, text });
    }
  }
  return row => issuesByRow.get(row) ?? [];
}
