/** Rules that zod has no built-in issue for, with the API's message. The app maps them to user-facing text. */
export const VALIDATION_RULES = {
  invalid_characters: 'must not contain NUL characters or unpaired surrogates',
  amount_format: 'must be a decimal string with at most two decimals',
  amount_not_positive: 'must be greater than zero',
  amount_too_large: 'must be less than 1000000000000',
  date_out_of_range: 'must be between 1950-01-01 and 2099-12-31',
  date_in_future: 'must not be after the current date in Asia/Kolkata',
  target_before_start: 'must not be before startDate',
  cleared_before_start: 'must not be before startDate',
  order_before_previous: 'must not be before the orderDate of the previous order of its kind',
  extension_not_later: 'requires a targetDate after the current one',
  incomplete_coordinates: 'lat and lng must be set together',
  duplicate_ids: 'must not repeat an id',
  alignment_too_short: 'must be empty or hold at least two points',
  milestone_outside_schedule: 'must be between startDate and targetDate',
  milestone_date_order: 'must be after the date of the previous milestone',
  milestone_pct_order: 'must not be less than the cumulativePct of the previous milestone',
} as const;

export type ValidationRule = keyof typeof VALIDATION_RULES;

export interface RuleViolation {
  rule: ValidationRule;
  path: (string | number)[];
}

interface RuleOptions {
  params: { rule: ValidationRule };
  path: (string | number)[];
}

/** Builds the options of a zod refinement, so that its issue carries `rule`. */
export function createRuleOptions(
  rule: ValidationRule,
  path: RuleViolation['path'] = [],
): RuleOptions {
  return { params: { rule }, path };
}

export function isValidationRule(value: unknown): value is ValidationRule {
  return typeof value === 'string' && value in VALIDATION_RULES;
}
