import type { Timestamp } from '@kosmark/domain';

export interface SignInFailures {
  email: string;
  failureCount: number;
  lockedUntil: Timestamp | null;
  lastFailureAt: Timestamp | null;
}

export interface SignInFailureStore {
  /** Locks the email's record until the transaction ends. An absent record has no failures. */
  lockFailures(email: string): Promise<SignInFailures>;
  /** Requires `lockFailures` in the same transaction. */
  saveFailures(failures: SignInFailures): Promise<void>;
  clearFailures(email: string): Promise<void>;
  /** Deletes the records whose `lastFailureAt` is before `cutoff`. */
  deleteFailuresBefore(cutoff: Timestamp): Promise<void>;
}
