import Decimal from 'decimal.js';
import {
  amountSchema,
  normalizeTypedAmount,
  RUPEES_PER_CRORE,
  RUPEES_PER_LAKH,
  type Amount,
} from '../money/amount';
import type { AmountUnit } from './importSettings';
import type { CellResult } from './importSummary';
import { getCellText, type Cell } from './sheet';

export const ZERO_AMOUNT = '0.00';

const RUPEES_BY_UNIT = { rupees: 1, lakh: RUPEES_PER_LAKH, crore: RUPEES_PER_CRORE };
const LAKH_SUFFIX = /(lakhs?|lacs?|l|लाख|लक्ष)\.?$/i;
const CRORE_SUFFIX = /(crores?|crs?|कोटी|करोड़?)\.?$/i;
const DECIMAL_NUMBER = /^-?(\d{1,20}(\.\d{1,30})?|\.\d{1,30})$/;
const DOT_GROUPED_THOUSANDS = /^[1-9]\d{0,2}\.\d{3}$/;

function convertToRupees(number: string | number, unit: AmountUnit): Amount {
  // Rounding before `toFixed` keeps a tiny negative residue from printing as `-0.00`.
  return new Decimal(number).times(RUPEES_BY_UNIT[unit]).toDecimalPlaces(2).toFixed(2);
}

function splitUnit(text: string, columnUnit: AmountUnit): [string, AmountUnit] {
  if (LAKH_SUFFIX.test(text)) {
    return [text.replace(LAKH_SUFFIX, ''), 'lakh'];
  }
  return CRORE_SUFFIX.test(text) ? [text.replace(CRORE_SUFFIX, ''), 'crore'] : [text, columnUnit];
}

/** Rounds half up to the paisa. A unit in the cell, as in `2.5 Cr`, overrides `columnUnit`. */
export function parseAmountCell(cell: Cell, columnUnit: AmountUnit): CellResult<Amount> {
  if (typeof cell === 'number' && Number.isFinite(cell)) {
    return { value: convertToRupees(cell, columnUnit) };
  }
  const [figures, unit] = splitUnit(getCellText(cell), columnUnit);
  const number = normalizeTypedAmount(figures.replace(/(\d) (?=\d)/g, '$1,'));
  const isAmbiguous = unit === 'rupees' && DOT_GROUPED_THOUSANDS.test(number);
  return DECIMAL_NUMBER.test(number) && !isAmbiguous
    ? { value: convertToRupees(number, unit) }
    : { cause: 'amount_format' };
}

export function parseCostCell(cell: Cell, columnUnit: AmountUnit): CellResult<Amount> {
  const result = parseAmountCell(cell, columnUnit);
  if ('cause' in result || amountSchema.safeParse(result.value).success) {
    return result;
  }
  return { cause: Number(result.value) > 0 ? 'amount_too_large' : 'amount_not_positive' };
}

/** Unlike a cost, expenditure may be zero. */
export function parseExpenditureCell(cell: Cell, columnUnit: AmountUnit): CellResult<Amount> {
  const result = parseAmountCell(cell, columnUnit);
  const isZero = 'value' in result && result.value === ZERO_AMOUNT;
  return isZero ? result : parseCostCell(cell, columnUnit);
}
