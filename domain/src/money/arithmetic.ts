import Decimal from 'decimal.js';
import type { Amount } from './amount';

// The default precision of 20 digits could round a quotient onto a half before the final rounding.
const PreciseDecimal = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP });

export function sumAmounts(amounts: Amount[]): Amount {
  return amounts.reduce((sum, amount) => sum.plus(amount), new PreciseDecimal(0)).toFixed(2);
}

export function subtractAmounts(minuend: Amount, subtrahend: Amount): Amount {
  return new PreciseDecimal(minuend).minus(subtrahend).toFixed(2);
}

export function compareAmounts(left: Amount, right: Amount): number {
  return new PreciseDecimal(left).comparedTo(right);
}

/** Rounds half up to two decimals, without a cap. Returns 0 when `sanctionedCost` is zero. */
export function calculateFinancialPct(spentAmount: Amount, sanctionedCost: Amount): number {
  if (new PreciseDecimal(sanctionedCost).isZero()) {
    return 0;
  }
  const percentage = new PreciseDecimal(spentAmount).times(100).dividedBy(sanctionedCost);
  return percentage.toDecimalPlaces(2).toNumber();
}
