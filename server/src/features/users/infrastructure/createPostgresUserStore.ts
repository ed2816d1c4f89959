import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Database } from '../../../shared/database/connection';
import { createKeyset } from '../../../shared/database/keyset';
import { users } from '../../../shared/database/schema';
import type { Account, UserStore } from '../application/UserStore';

export const USER_COLUMNS = omit(getTableColumns(users), ['passwordHash']);

const KEYSET = createKeyset(users.createdAt, users.id, 'ascending');

export function createPostgresUserStore(database: Database): UserStore {
  async function selectAccount(condition: SQL): Promise<Account | null> {
    const [account] = await database
      .select({ user: USER_COLUMNS, passwordHash: users.passwordHash })
      .from(users)
      .where(condition);
    return account ?? null;
  }

  return {
    async lockAccounts() {
      await database.execute(sql`lock table ${users} in share row exclusive mode`);
    },

    findAccount: id => selectAccount(eq(users.id, id)),

    findAccountByEmail: email => selectAccount(eq(users.email, email)),

    listUsers: range =>
      database
        .select(USER_COLUMNS)
        .from(users)
        .where(KEYSET.condition)
        .orderBy(...KEYSET.order)
        .limit(KEYSET.limit)
        .execute(KEYSET.getParameters(range)),

    listUsersByIds: ids => database.select(USER_COLUMNS).from(users).where(inArray(users.id, ids)),

    countActiveAdmins: () =>
      database.$count(users, and(eq(users.role, 'admin'), eq(users.active, true))),

    async insertAccount({ user, passwordHash }) {
      const { rowCount } = await database
        .insert(users)
        .values({ ...user, passwordHash })
        .onConflictDoNothing();
      return rowCount === 1;
    },

    async updateAccount(id, changes) {
      await database.update(users).set(changes).where(eq(users.id, id));
    },
  };
}
