import Decimal from 'decimal.js';
import { RUPEES_PER_LAKH, type Amount } from '../money/amount';
import { groupIndianDigits } from '../money/moneyFormats';

/** For a spreadsheet cell. It keeps every paisa, so that a column adds up to its total. */
export function convertToLakh(amount: Amount): number {
  return Decimal.div(amount, RUPEES_PER_LAKH).toNumber();
}

/** `11780000000.00` gives `1,17,800.00`. */
export function formatLakh(amount: Amount): string {
  const lakh = Decimal.div(amount, RUPEES_PER_LAKH).toDecimalPlaces(2);
  return groupIndianDigits(lakh.toFixed(2)).replace('-', '−');
}
