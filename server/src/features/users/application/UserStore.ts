import type { User } from '@kosmark/domain';
import type { PageRange } from '../../../shared/pagination';

export interface Account {
  user: User;
  passwordHash: string;
}

export type AccountChanges = Partial<Omit<User, 'id' | 'createdAt'> & { passwordHash: string }>;

export interface UserStore {
  /** Blocks every other write to accounts until the transaction ends. Reads continue. */
  lockAccounts(): Promise<void>;
  findAccount(id: string): Promise<Account | null>;
  findAccountByEmail(email: string): Promise<Account | null>;
  /** Sorted by `createdAt`, oldest first. */
  listUsers(range: PageRange): Promise<User[]>;
  listUsersByIds(ids: string[]): Promise<User[]>;
  countActiveAdmins(): Promise<number>;
  /** Resolves false, and stores nothing, when the id or email is taken. */
  insertAccount(account: Account): Promise<boolean>;
  updateAccount(id: string, changes: AccountChanges): Promise<void>;
}
