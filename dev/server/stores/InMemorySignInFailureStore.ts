import type { SignInFailureStore } from '../../../server/src/features/auth';
import type { Row, Tables } from './tables';

export class InMemorySignInFailureStore implements SignInFailureStore {
  constructor(private readonly tables: Tables) {}

  async lockFailures(email: string): Promise<Row<'signInFailures'>> {
    return this.tables.signInFailures.get(email) ?? { email, failureCount: 0, lockedUntil: null };
  }

  async saveFailures(failures: Row<'signInFailures'>): Promise<void> {
    this.tables.signInFailures.set(failures.email, failures);
  }

  async clearFailures(email: string): Promise<void> {
    this.tables.signInFailures.delete(email);
  }
}
