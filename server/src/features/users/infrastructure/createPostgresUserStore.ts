import { eq, getTableColumns, inArray } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Database } from '../../../shared/database/connection';
import { users } from '../../../shared/database/schema';
import type { UserStore } from '../application/UserStore';

export const USER_COLUMNS = omit(getTableColumns(users), ['passwordHash']);

export function createPostgresUserStore(database: Database): UserStore {
  return {
    async findAccountByEmail(email) {
      const [account] = await database
        .select({ user: USER_COLUMNS, passwordHash: users.passwordHash })
        .from(users)
        .where(eq(users.email, email));
      return account ?? null;
    },

    listUsersByIds: ids => database.select(USER_COLUMNS).from(users).where(inArray(users.id, ids)),

    async insertAccount({ user, passwordHash }) {
      const { rowCount } = await database
        .insert(users)
        .values({ ...user, passwordHash })
        .onConflictDoNothing();
      return rowCount === 1;
    },
  };
}
