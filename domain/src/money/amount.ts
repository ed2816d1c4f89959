import Decimal from 'decimal.js';
import { z } from 'zod';
import { convertDevanagariDigits } from '../validation/digits';
import { createRuleOptions } from '../validation/rules';

/** Rupees as a decimal string with two decimals. */
export type Amount = string;

export const RUPEES_PER_LAKH = 100_000;
export const RUPEES_PER_CRORE = 10_000_000;
const AMOUNT_LIMIT_RUPEES = 100_000 * RUPEES_PER_CRORE;

export const amountSchema = z
  .string()
  .min(1, { abort: true })
  .refine(text => /^-?\d{1,20}(\.\d{1,2})?$/.test(text), {
    ...createRuleOptions('amount_format'),
    abort: true,
  })
  .refine(text => new Decimal(text).greaterThan(0), createRuleOptions('amount_not_positive'))
  .refine(
    text => new Decimal(text).lessThan(AMOUNT_LIMIT_RUPEES),
    createRuleOptions('amount_too_large'),
  )
  .transform(text => new Decimal(text).toFixed(2));

const INDIAN_OR_WESTERN_GROUPING = /^-?\d{1,3}(,\d{2,3})*,\d{3}(\.\d+)?$/;

/**
 * Removes the currency sign and digit grouping from `text`, such as `₹ 30,00,000/-`.
 * A comma that is not grouping, as in `30,5`, stays so that validation rejects it.
 */
export function normalizeTypedAmount(text: string): string {
  const numberText = convertDevanagariDigits(text)
    .trim()
    .replace(/^(₹|rs\.?|inr)|\/-$/gi, '')
    .trim();
  return INDIAN_OR_WESTERN_GROUPING.test(numberText) ? numberText.replace(/,/g, '') : numberText;
}

export const typedAmountSchema = z.string().transform(normalizeTypedAmount).pipe(amountSchema);
