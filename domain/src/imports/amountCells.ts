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
/** In lakh or crore, `120 135` may be an original and a revised amount on two lines of one cell. */
const AMOUNT_PAIR = /^\D*\d{2,3} \d{3}(\.\d+)?\D*$/;
const SCIENTIFIC_NOTATION = /^\d\.(\d{1,20})e\+?(\d{1,2})$/i;
/** Rounding for display changes a number by a factor of at most 2. */
const MAX_ROUNDING_FACTOR = 2;

/** True for `5.5526000E+07`, and false for `5.55E+07`, whose last digits are lost. */
function isCompleteScientificNumber(text: string): boolean {
  const [, decimals, exponent] = text.match(SCIENTIFIC_NOTATION) ?? [];
  return decimals !== undefined && decimals.length >= Number(exponent);
}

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
  const [groupedNumber, unit] = splitUnit(getCellText(cell), columnUnit);
  // A space between digits is a grouping separator, as in `5 55 26 000`.
  const number = normalizeTypedAmount(groupedNumber.replace(/(\d) (?=\d)/g, '$1,'));
  if (unit !== 'rupees' && getCellText(cell).endsWith('/-')) {
    return { cause: 'amount_in_rupees' };
  }
  const isNumber =
    DECIMAL_NUMBER.test(number) || (unit === 'rupees' && isCompleteScientificNumber(number));
  const isAmbiguous =
    unit === 'rupees' ? DOT_GROUPED_THOUSANDS.test(number) : AMOUNT_PAIR.test(groupedNumber);
  return isNumber && !isAmbiguous
    ? { value: convertToRupees(number, unit) }
    : { cause: 'amount_format' };
}

/** True when a number format changes the unit, as by displaying 1250000 as `12.50`. */
export function isScaledByFormat(cell: Cell, formattedText: string, unit: AmountUnit): boolean {
  const storedAmount = parseAmountCell(cell, unit);
  const displayedAmount = parseAmountCell(formattedText, unit);
  if (
    'cause' in storedAmount ||
    'cause' in displayedAmount ||
    displayedAmount.value === ZERO_AMOUNT
  ) {
    return false;
  }
  const factor = Number(storedAmount.value) / Number(displayedAmount.value);
  return Math.max(factor, 1 / factor) > MAX_ROUNDING_FACTOR;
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
