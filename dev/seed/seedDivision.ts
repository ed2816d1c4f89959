import type { ServerOptions } from '../../server/src/createServer';
import { SeedClient } from './SeedClient';
import { seedUsers } from './seedUsers';

/** Fills an empty division through the API's own routes, with dates relative to today. */
export async function seedDivision(
  serverOptions: ServerOptions,
  _options: { shouldCreateWorks: boolean },
): Promise<void> {
  const client = new SeedClient(serverOptions);
  await seedUsers(client);
  await client.closeServer();
}
