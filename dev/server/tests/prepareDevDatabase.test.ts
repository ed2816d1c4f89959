import { startTestServer } from '../../testing/server/startTestServer';
import { createTestDatabase } from '../../testing/server/testDatabase';
import { prepareDevDatabase } from '../prepareDevDatabase';

describe('prepareDevDatabase', () => {
  test('creates and migrates an absent database, which has no users', async () => {
    const database = await createTestDatabase();
    await database.dropDatabase();

    const result = await prepareDevDatabase(database.url).finally(database.dropDatabase);

    expect(result).toEqual({ hasUsers: false });
  });

  test('reports the users of an existing database', async () => {
    const server = await startTestServer('postgres');
    await server.createUser('admin');

    const result = await prepareDevDatabase(server.database!.url).finally(server.stop);

    expect(result).toEqual({ hasUsers: true });
  });

  test('rejects a malformed URL with a message that names DATABASE_URL', async () => {
    await expect(prepareDevDatabase('kosmark')).rejects.toThrow('DATABASE_URL must have the form');
  });
});
