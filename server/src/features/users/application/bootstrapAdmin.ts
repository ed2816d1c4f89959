import type { CreateUserInput, Timestamp, User } from '@kosmark/domain';
import { randomUUID } from 'node:crypto';
import type { Persistence } from '../../../Context';
import { hashPassword } from '../../../shared/security/passwords';
import { addAccount } from './createUser';

/** Creates an admin without a session. The audit row names that admin as its author. */
export async function bootstrapAdmin(
  persistence: Persistence,
  { name, email, password }: Pick<CreateUserInput, 'name' | 'email' | 'password'>,
  now: Timestamp,
): Promise<void> {
  const user: User = {
    id: randomUUID(),
    name,
    email,
    role: 'admin',
    active: true,
    hasTemporaryPassword: false,
    createdAt: now,
  };
  const account = { user, passwordHash: await hashPassword(password) };
  const caller = { actor: user, device: 'Server command line', now };
  await persistence.runInTransaction(transaction => addAccount(transaction, caller, account));
}
