import { setUpTestServer } from '../../../../../dev/testing/server/setUpTestServer';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';

describe.each(PERSISTENCE_KINDS)('GET /users on %s', kind => {
  const server = setUpTestServer(kind);
  let admin;

  beforeAll(async () => {
    admin = await server.createUser('admin', {
      name: 'Second',
      createdAt: '2026-02-01T00:00:00.000Z',
    });
    await server.createUser('viewer', { name: 'Third', createdAt: '2026-03-01T00:00:00.000Z' });
    await server.createUser('field', { name: 'First', createdAt: '2026-01-01T00:00:00.000Z' });
  });

  test('lists the oldest user first', async () => {
    const { body } = await admin.api.get('/users');

    expect(body.items.map(user => user.name)).toEqual(['First', 'Second', 'Third']);
  });

  test('continues from nextCursor to the last page', async () => {
    const { nextCursor } = (await admin.api.get('/users?limit=2')).body;

    const { body } = await admin.api.get(`/users?limit=2&cursor=${nextCursor}`);

    expect(body).toMatchObject({ items: [{ name: 'Third' }], nextCursor: null });
  });

  test('rejects a malformed cursor', async () => {
    expect(await admin.api.get('/users?cursor=abc')).toMatchObject({
      status: 400,
      body: { field: 'cursor' },
    });
  });
});
