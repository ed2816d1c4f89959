import Decimal from 'decimal.js';
import type { Amount } from '../money/amount';

// Integer paise are as exact as decimal.js, and fast enough for thousands of projects on a phone.

/** `amount` must have exactly two decimals, as every stored amount has. */
export function convertToPaise(amount: Amount): bigint {
  return BigInt(amount.replace('.', ''));
}

export function convertPaiseToAmount(paise: bigint): Amount {
  return new Decimal(`${paise}e-2`).toFixed(2);
}
