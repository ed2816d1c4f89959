import type { Timestamp } from '@kosmark/domain';
import type { SignInFailureStore } from '../../../server/src/features/auth';
import { deleteRows, type Row, type Tables } from './tables';

export class InMemorySignInFailureStore implements SignInFailureStore {
  constructor(private readonly tables: Tables) {}

  async lockFailures(email: string): Promise<Row<'signInFailures'>> {
    return (
      this.tables.signInFailures.get(email) ?? {
        email,
        failureCount: 0,
        lockedUntil: null,
        lastFailureAt: null,
      }
    );
  }

  async saveFailures(failures: Row<'signInFailures'>): Promise<void> {
    this.tables.signInFailures.set(failures.email, failures);
  }

  async clearFailures(email: string): Promise<void> {
    this.tables.signInFailures.delete(email);
  }

  async deleteFailuresBefore(cutoff: Timestamp): Promise<void> {
    deleteRows(
      this.tables.signInFailures,
      row => row.lastFailureAt !== null && row.lastFailureAt < cutoff,
    );
  }
}
