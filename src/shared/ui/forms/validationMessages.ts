import { isValidationRule, type ValidationRule } from '@kosmark/domain';
import type { z } from 'zod';

export const RULE_MESSAGES: Record<ValidationRule, string> = {
  invalid_characters: 'This contains a character that cannot be saved. Type it again.',
  amount_format: 'Enter rupees in figures, with at most two decimals, such as 30,00,000.50.',
  amount_not_positive: 'Enter an amount above zero.',
  amount_too_large: 'Enter an amount below ₹1,00,000 crore.',
  date_out_of_range: 'Choose a date between 1950 and 2099.',
  date_in_future: 'The date cannot be in the future.',
  target_before_start: 'The target date cannot be before the start date.',
  cleared_before_start: 'It cannot be cleared before it started.',
  order_before_previous: 'The order cannot be dated before the previous order.',
  extension_not_later: 'A time extension must move the target date later.',
  incomplete_coordinates: 'Enter both latitude and longitude.',
  duplicate_ids: 'The same item is chosen twice.',
  alignment_too_short: 'A line needs at least two points.',
  milestone_outside_schedule: 'A milestone must fall between the start and target dates.',
  milestone_date_order: 'A milestone must be dated after the previous one.',
  milestone_pct_order: 'A milestone cannot be lower than the previous one.',
};

const REQUIRED_MESSAGE = 'This is required.';

/** Returns the user-facing message for `issue`. A message set by the schema takes precedence. */
export function getValidationMessage(issue: z.core.$ZodRawIssue): string {
  const { input } = issue;
  if (input === undefined || input === null || input === '') {
    return REQUIRED_MESSAGE;
  }
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'string'
        ? `Enter at least ${issue.minimum} characters.`
        : `The minimum is ${issue.minimum}.`;
    case 'too_big':
      return issue.origin === 'string'
        ? `Use at most ${issue.maximum} characters.`
        : `The maximum is ${issue.maximum}.`;
    case 'invalid_type':
      return issue.expected === 'int' ? 'Enter a whole number.' : 'Enter a number.';
    case 'invalid_format':
      return issue.format === 'email' ? 'Enter a complete email address.' : 'Check this value.';
    case 'custom': {
      const rule: unknown = issue.params?.rule;
      return isValidationRule(rule) ? RULE_MESSAGES[rule] : 'Check this value.';
    }
    default:
      return REQUIRED_MESSAGE;
  }
}
