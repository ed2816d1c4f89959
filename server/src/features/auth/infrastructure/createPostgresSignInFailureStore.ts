import { eq, lt } from 'drizzle-orm';
import type { Database } from '../../../shared/database/connection';
import { signInFailures } from '../../../shared/database/schema';
import type { SignInFailureStore } from '../application/SignInFailureStore';

export function createPostgresSignInFailureStore(database: Database): SignInFailureStore {
  return {
    async lockFailures(email) {
      const emptyRecord = { email, failureCount: 0, lockedUntil: null, lastFailureAt: null };
      // The update changes nothing; it makes PostgreSQL lock and return an existing row.
      const [storedRecord] = await database
        .insert(signInFailures)
        .values(emptyRecord)
        .onConflictDoUpdate({ target: signInFailures.email, set: { email } })
        .returning();
      return storedRecord ?? emptyRecord;
    },

    async saveFailures(failures) {
      await database
        .update(signInFailures)
        .set(failures)
        .where(eq(signInFailures.email, failures.email));
    },

    async clearFailures(email) {
      await database.delete(signInFailures).where(eq(signInFailures.email, email));
    },

    async deleteFailuresBefore(cutoff) {
      await database.delete(signInFailures).where(lt(signInFailures.lastFailureAt, cutoff));
    },
  };
}
