import { ApiError, isValidationRule, type ErrorCode } from '@kosmark/domain';
import { ConnectionError } from '../../infrastructure';
import { formatCount } from '../formatCount';
import { RULE_MESSAGES } from '../forms/validationMessages';

const MESSAGES_BY_CODE: Record<ErrorCode, string> = {
  validation_failed: 'Some details were not accepted. Check them and try again.',
  incorrect_password: 'Your current password is not correct.',
  checksum_mismatch: 'The file was damaged on the way. Try again.',
  unauthorized: 'Your session has ended. Sign in again.',
  forbidden: 'You do not have permission to do this.',
  account_disabled: 'Account disabled',
  not_found: 'This is no longer available to you.',
  id_conflict: 'This was already saved with different details.',
  project_closed: 'This project is closed and accepts no changes.',
  duplicate_email: 'Another user already has this email.',
  duplicate_code: 'Another project already has this code.',
  last_admin: 'The division needs at least one active administrator.',
  invalid_transition: 'The status of this project has changed. Check it and try again.',
  attachment_missing: 'Some files did not reach the office. Try again.',
  lower_than_approved: 'This percentage is lower than the last approved one.',
  already_reviewed: 'This update has already been reviewed.',
  body_too_large: 'This is too much to save at once.',
  file_too_large: 'The file is too large. The limit is 10 MB.',
  unsupported_file_type: 'This kind of file is not accepted.',
  locked: 'Too many wrong passwords.',
  rate_limited: 'The server is busy.',
  internal_error: 'Something went wrong on the server. Try again.',
  unavailable: 'The server is not available right now. Try again shortly.',
};

/** Returns the user-facing message for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ConnectionError) {
    return 'The server could not be reached. Check your connection and try again.';
  }
  if (!(error instanceof ApiError)) {
    return 'Something went wrong on this phone. Try again.';
  }
  const { rule, retryAfter } = error.details;
  if (isValidationRule(rule)) {
    return RULE_MESSAGES[rule];
  }
  const message = MESSAGES_BY_CODE[error.code];
  return retryAfter
    ? `${message} Try again in ${formatCount(Math.ceil(retryAfter / 60), 'minute')}.`
    : message;
}
