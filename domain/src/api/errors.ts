import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  incorrect_password: 400,
  checksum_mismatch: 400,
  unauthorized: 401,
  forbidden: 403,
  account_disabled: 403,
  not_found: 404,
  id_conflict: 409,
  project_closed: 409,
  duplicate_email: 409,
  duplicate_code: 409,
  last_admin: 409,
  invalid_transition: 409,
  attachment_missing: 409,
  lower_than_approved: 409,
  already_reviewed: 409,
  body_too_large: 413,
  file_too_large: 413,
  unsupported_file_type: 415,
  locked: 423,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

const errorDetailsSchema = z
  .object({
    /** `locked`, `rate_limited`: seconds until a request can succeed. */
    retryAfter: z.number(),
    /** `validation_failed`: the dotted path of the first invalid parameter. */
    field: z.string(),
    /** `validation_failed`: the rule that `field` violates. */
    rule: z.string(),
    /** `attachment_missing`: the files to upload again. */
    attachmentIds: z.array(z.string()),
    /** `already_reviewed`: the reviewer of the first decision. */
    reviewerName: z.string(),
    /** `lower_than_approved`: the project's current `physicalPct`. */
    approvedPct: z.number(),
    /** A rejected import file: the row at which reading stopped. */
    rowNumber: z.number(),
  })
  .partial();
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorResponseSchema = errorDetailsSchema.extend({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
});

/** An error response of the API. The server throws it, and the app's client reconstructs it. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
