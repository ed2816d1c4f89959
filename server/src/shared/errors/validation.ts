import {
  ApiError,
  createPastDateSchema,
  getCalendarDate,
  isValidationRule,
  VALIDATION_RULES,
  type RuleViolation,
  type Timestamp,
} from '@kosmark/domain';
import get from 'es-toolkit/compat/get';
import truncate from 'es-toolkit/compat/truncate';
import { z } from 'zod';

const SECRET_FIELD_PATTERN = /password|token/i;
const MAX_QUOTED_VALUE_LENGTH = 80;

function describeField(field: string, input: unknown): string {
  const value: unknown = get(input, field);
  // An object can contain a secret, so only primitive values are quoted.
  if (SECRET_FIELD_PATTERN.test(field) || value === undefined || typeof value === 'object') {
    return field || 'input';
  }
  return `${field} ${truncate(JSON.stringify(value), { length: MAX_QUOTED_VALUE_LENGTH })}`;
}

/** `field` is a dotted path into `input`. */
export function createValidationError(
  input: unknown,
  field: string,
  cause: string,
  rule?: string,
): ApiError {
  const message = `Invalid ${describeField(field, input)}: ${cause}`;
  return new ApiError('validation_failed', message, { field, rule });
}

export function assertNoViolations(input: unknown, violations: RuleViolation[]): void {
  const [violation] = violations;
  if (violation) {
    const { rule, path } = violation;
    throw createValidationError(input, path.join('.'), VALIDATION_RULES[rule], rule);
  }
}

/** Throws `validation_failed` for the first issue. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') ?? '';
  const rule: unknown = issue?.code === 'custom' ? issue.params?.rule : undefined;
  throw isValidationRule(rule)
    ? createValidationError(input, field, VALIDATION_RULES[rule], rule)
    : createValidationError(input, field, issue?.message ?? result.error.message);
}

/** A route's schema is fixed at start-up, so it cannot compare `field` with the current date. */
export function assertPastDate<Input>(input: Input, field: keyof Input, now: Timestamp): void {
  const dateSchema = createPastDateSchema(getCalendarDate(now));
  parseInput(z.object({ [field]: dateSchema.optional() }), input);
}
