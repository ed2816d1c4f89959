import type { User } from '@kosmark/domain';
import type { Account, AccountChanges, UserStore } from '../../../server/src/features/users';
import type { PageRange } from '../../../server/src/shared/pagination';
import { selectPage, updateRow, type Tables } from './tables';

export class InMemoryUserStore implements UserStore {
  constructor(private readonly tables: Tables) {}

  /** In-memory transactions already run one at a time. */
  lockAccounts(): Promise<void> {
    return Promise.resolve();
  }

  async findAccount(id: string): Promise<Account | null> {
    return this.getAccounts().find(({ user }) => user.id === id) ?? null;
  }

  async findAccountByEmail(email: string): Promise<Account | null> {
    return this.getAccounts().find(({ user }) => user.email === email) ?? null;
  }

  async listUsers(range: PageRange): Promise<User[]> {
    return selectPage(this.getUsers(), 'createdAt', 'ascending', range);
  }

  async listUsersByIds(ids: string[]): Promise<User[]> {
    return this.getUsers().filter(user => ids.includes(user.id));
  }

  async countActiveAdmins(): Promise<number> {
    return this.getUsers().filter(user => user.active && user.role === 'admin').length;
  }

  async insertAccount({ user, passwordHash }: Account): Promise<boolean> {
    if (this.tables.users.has(user.id) || (await this.findAccountByEmail(user.email))) {
      return false;
    }
    this.tables.users.set(user.id, { ...user, passwordHash });
    return true;
  }

  async updateAccount(id: string, changes: AccountChanges): Promise<void> {
    updateRow(this.tables.users, id, changes);
  }

  private getAccounts(): Account[] {
    return [...this.tables.users.values()].map(({ passwordHash, ...user }) => ({
      user,
      passwordHash,
    }));
  }

  private getUsers(): User[] {
    return this.getAccounts().map(account => account.user);
  }
}
