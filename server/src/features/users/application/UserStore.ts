import type { User } from '@kosmark/domain';

export interface Account {
  user: User;
  passwordHash: string;
}

export interface UserStore {
  findAccountByEmail(email: string): Promise<Account | null>;
  listUsersByIds(ids: string[]): Promise<User[]>;
  /** Resolves false, and stores nothing, when the id or email is taken. */
  insertAccount(account: Account): Promise<boolean>;
}
