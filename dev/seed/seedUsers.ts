import { hashPassword } from '../../server/src/shared/security/passwords';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demoUsers';
import { createSeedId, type SeedClient } from './SeedClient';

export async function seedUsers(client: SeedClient): Promise<void> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const createdAt = new Date(client.time).toISOString();
  for (const demoUser of Object.values(DEMO_LOGINS)) {
    const user = {
      ...demoUser,
      id: createSeedId(demoUser.email),
      active: true,
      hasTemporaryPassword: false,
      createdAt,
    };
    await client.options.persistence.runInTransaction(({ users }) =>
      users.insertAccount({ user, passwordHash }),
    );
  }
}
