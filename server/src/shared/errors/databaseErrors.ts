import { ApiError } from '@kosmark/domain';
import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

// SQLSTATE classes: connection exception, authorization, unknown database, insufficient resources
// and operator intervention. 55000 is a database that does not accept connections.
const OUTAGE_SQLSTATE_PATTERN = /^(08|28|3D|53|57|55000)/;

/** A failure to connect, begin or commit. Drizzle wraps the failures of all other statements. */
export class TransactionControlError extends Error {
  constructor(override readonly cause: Error) {
    super('A transaction could not begin or commit');
  }
}

export function createUnavailableError(): ApiError {
  return new ApiError('unavailable', 'The database is unavailable');
}

export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError || error instanceof TransactionControlError)) {
    return false;
  }
  // Any cause other than a `DatabaseError` means that PostgreSQL did not answer.
  const { cause } = error;
  return !(cause instanceof DatabaseError) || OUTAGE_SQLSTATE_PATTERN.test(cause.code ?? '');
}
