import { DrizzleQueryError } from 'drizzle-orm';
import { TransactionControlError } from './databaseErrors';

type LoggedError = { type: string; message: string; stack: string; code: unknown };

/**
 * Omits what can quote a password or token hash: the query parameters in Drizzle's message, and the
 * row in PostgreSQL's `detail`.
 */
export function serializeError(error: Error): LoggedError {
  if (error instanceof DrizzleQueryError || error instanceof TransactionControlError) {
    return serializeError(error.cause ?? new Error('A database query failed'));
  }
  // A host name with several addresses fails with one error for each, and no message of its own.
  if (error instanceof AggregateError) {
    return serializeError(error.errors[0] as Error);
  }
  return {
    type: error.constructor.name,
    message: error.message,
    stack: error.stack ?? '',
    code: 'code' in error ? error.code : undefined,
  };
}
