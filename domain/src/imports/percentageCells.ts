import { round } from 'es-toolkit/math';
import { convertDevanagariDigits } from '../validation/digits';
import { percentageSchema } from '../validation/fields';
import type { PercentageScale } from './importSettings';
import type { CellResult } from './importSummary';
import { getCellExcerpt, type Cell } from './sheet';

const PERCENTAGE = /^(\d+(?:\.\d+)?) ?(%|per ?cent)?$/i;
/** Removes floating-point error, as in 0.57 × 100. */
const DECIMAL_PLACES = 6;

/** A column holds fractions when its largest number is above 0 and at most 1. */
export function inferPercentageScale(cells: Cell[]): PercentageScale {
  const numbers = cells.map(cell => parseFloat(getCellExcerpt(cell))).filter(number => number > 0);
  return numbers.length > 0 && numbers.every(number => number <= 1) ? 'fraction' : 'percent';
}

/** A percent sign in the cell overrides `scale`. `inferredScale` is that of the whole column. */
export function parsePercentageCell(
  cell: Cell,
  scale: PercentageScale,
  inferredScale: PercentageScale,
): CellResult<number> {
  const [, numberText, percentSign] =
    convertDevanagariDigits(getCellExcerpt(cell)).match(PERCENTAGE) ?? [];
  const number = Number(numberText);
  // A workbook stores 100% as the number 1, which remains when the cell loses its format.
  const canBeFraction = typeof cell === 'number' || inferredScale === 'fraction';
  if (!percentSign && scale === 'percent' && canBeFraction && number > 0 && number <= 1) {
    return { cause: 'percentage_ambiguous' };
  }
  const factor = !percentSign && scale === 'fraction' ? 100 : 1;
  const value = round(number * factor, DECIMAL_PLACES);
  return percentageSchema.safeParse(value).success ? { value } : { cause: 'percentage_format' };
}
