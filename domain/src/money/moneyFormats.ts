import Decimal from 'decimal.js';
import { RUPEES_PER_CRORE, RUPEES_PER_LAKH, type Amount } from './amount';

/** `10000000.50` gives `1,00,00,000.50`. Intl would convert the string to a double on Hermes. */
export function groupIndianDigits(decimalText: string): string {
  return decimalText.replace(/\d+/, integer => integer.replace(/\B(?=(\d{2})*\d{3}$)/g, ','));
}

function formatWithRupeeSign(value: Decimal, decimalPlaces?: number): string {
  const sign = value.lessThan(0) ? '−' : '';
  return `${sign}₹${groupIndianDigits(value.abs().toFixed(decimalPlaces))}`;
}

/** `₹1,00,00,000`, or `₹30,00,000.50` when there are paise. */
export function formatRupees(amount: Amount): string {
  const value = new Decimal(amount);
  return formatWithRupeeSign(value, value.isInteger() ? 0 : 2);
}

/** Rounds for summaries: `₹168.4 Cr`, `₹1.31 Cr`, `₹30 L` or `₹45,000`. */
export function formatCompactRupees(amount: Amount): string {
  const value = new Decimal(amount);
  if (value.abs().lessThan(RUPEES_PER_LAKH)) {
    return formatRupees(amount);
  }
  const lakh = value.dividedBy(RUPEES_PER_LAKH).toDecimalPlaces(2);
  if (lakh.abs().lessThan(100)) {
    return `${formatWithRupeeSign(lakh)} L`;
  }
  const crore = value.dividedBy(RUPEES_PER_CRORE);
  return `${formatWithRupeeSign(crore.toDecimalPlaces(crore.abs().lessThan(100) ? 2 : 1))} Cr`;
}

/** Does not round: `₹30 lakh`, `₹1.3125 crore` or `₹45,000`. */
export function formatRupeesInUnits(amount: Amount): string {
  const value = new Decimal(amount);
  if (value.greaterThanOrEqualTo(RUPEES_PER_CRORE)) {
    return `${formatWithRupeeSign(value.dividedBy(RUPEES_PER_CRORE))} crore`;
  }
  if (value.greaterThanOrEqualTo(RUPEES_PER_LAKH)) {
    return `${formatWithRupeeSign(value.dividedBy(RUPEES_PER_LAKH))} lakh`;
  }
  return formatRupees(amount);
}

/** `30.00%`, capped at `100.00%`. */
export function formatFinancialPct(financialPct: number): string {
  return `${Math.min(financialPct, 100).toFixed(2)}%`;
}
