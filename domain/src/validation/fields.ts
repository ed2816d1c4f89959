import { z } from 'zod';
import { createRuleOptions } from './rules';

export const MAX_REMARKS_LENGTH = 1000;

// PostgreSQL cannot store NUL in text, or an unpaired surrogate in jsonb.
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
}

/** Lengths are counted after trimming. */
export function createTextSchema(maxLength: number, minLength = 1): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(isStorableText, createRuleOptions('invalid_characters'));
}

export const remarksSchema = createTextSchema(MAX_REMARKS_LENGTH);
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const percentageSchema = z.int().min(0).max(100);

export const idListSchema = z
  .array(idSchema)
  .refine(ids => new Set(ids).size === ids.length, createRuleOptions('duplicate_ids'));

/** An instant in the format of `Date.prototype.toISOString`, so that strings sort by time. */
export type Timestamp = string;

export const timestampSchema = z.iso.datetime();

/** Accepts any UTC offset. The range admits every phone clock and keeps the year at four digits. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text))
  .pipe(z.date().min(new Date('1900-01-01')).max(new Date('9999-01-01')))
  .transform(date => date.toISOString());
