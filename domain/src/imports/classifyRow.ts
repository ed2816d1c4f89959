import type { SheetTable } from './header';
import type { ColumnMapping } from './importSettings';
import type { RowCause } from './importSummary';
import { getCell, getCellExcerpt, isInheritedCell, listFilledTexts, type SheetRow } from './sheet';

const TOTAL_WORD = /\b(sub)?totals?\b|(^| )(एकूण|कुल|योग)( |:|$)/i;
/** Matches `Total for NABARD` and `NABARD total`, but not `Total station survey`. */
const TOTAL_LABEL = /^(grand |sub[- ]?)total\b|^total( ?[:(–-]| of | for )|(^| )(total|एकूण):?$/i;
const NUMERIC_TEXT = /^[\d., -]+$/;

function isRepeatedHeader(texts: string[], { headerRows }: SheetTable): boolean {
  return headerRows.some(row => listFilledTexts(row).join() === texts.join());
}

/** Government forms number their columns 1, 2, 3 in a row beneath the titles. */
function isColumnNumbering(texts: string[]): boolean {
  return (
    texts.length > 2 && texts.every((text, index) => text.replace(/[()]/g, '') === `${index + 1}`)
  );
}

function isSubtotal(row: SheetRow, texts: string[], columns: ColumnMapping): boolean {
  if (getCell(row, columns.startDate) !== '' && getCell(row, columns.targetDate) !== '') {
    return false;
  }
  const code = getCellExcerpt(getCell(row, columns.code));
  const name = getCellExcerpt(getCell(row, columns.name));
  if (code && name && !isInheritedCell(row, columns.code)) {
    return TOTAL_LABEL.test(code) || TOTAL_LABEL.test(name);
  }
  const isUnlabelledSum = !code && !name && texts.every(text => NUMERIC_TEXT.test(text));
  return isUnlabelledSum || texts.some(text => TOTAL_WORD.test(text));
}

/** Returns why `row` describes no project, or null when it does. */
export function findIgnoreCause(
  row: SheetRow,
  table: SheetTable,
  columns: ColumnMapping,
): RowCause | null {
  const texts = listFilledTexts(row);
  if (isRepeatedHeader(texts, table) || isColumnNumbering(texts)) {
    return 'header_row';
  }
  if (isSubtotal(row, texts, columns)) {
    return 'subtotal_row';
  }
  const filledIndexes = Object.values(columns).filter(index => getCell(row, index) !== '');
  if (filledIndexes.some(index => isInheritedCell(row, index))) {
    return filledIndexes.every(index => isInheritedCell(row, index)) ? 'continuation_row' : null;
  }
  return texts.length === 1 ? 'heading_row' : null;
}
