import type { User } from '@kosmark/domain';
import { omit } from 'es-toolkit';
import type { Account, UserStore } from '../../../server/src/features/users';
import type { Tables } from './tables';

export class InMemoryUserStore implements UserStore {
  constructor(private readonly tables: Tables) {}

  async findAccountByEmail(email: string): Promise<Account | null> {
    const row = [...this.tables.users.values()].find(user => user.email === email);
    return row ? { user: omit(row, ['passwordHash']), passwordHash: row.passwordHash } : null;
  }

  async listUsersByIds(ids: string[]): Promise<User[]> {
    return [...this.tables.users.values()]
      .filter(row => ids.includes(row.id))
      .map(row => omit(row, ['passwordHash']));
  }

  async insertAccount({ user, passwordHash }: Account): Promise<boolean> {
    if (this.tables.users.has(user.id) || (await this.findAccountByEmail(user.email))) {
      return false;
    }
    this.tables.users.set(user.id, { ...user, passwordHash });
    return true;
  }
}
