import { range } from 'es-toolkit';
import {
  PERSISTENCE_KINDS,
  startTestServer,
} from '../../../../../dev/testing/server/startTestServer';

describe.each(PERSISTENCE_KINDS)('the last active admin on %s', kind => {
  let server;
  let admin;

  const editOwnAccount = (user, changes) => user.api.patch(`/users/${user.id}`, changes);

  beforeEach(async () => {
    server = await startTestServer(kind);
    admin = await server.createUser('admin');
  });

  afterEach(() => server.stop());

  test.each([{ active: false }, { role: 'reviewer' }])('cannot be changed to %j', async changes => {
    expect(await editOwnAccount(admin, changes)).toMatchObject({
      status: 409,
      body: { code: 'last_admin' },
    });
  });

  test('can be renamed', async () => {
    expect((await editOwnAccount(admin, { name: 'Meera Kulkarni' })).status).toBe(200);
  });

  test('cannot be demoted while the only other admin is disabled', async () => {
    await editOwnAccount(await server.createUser('admin'), { active: false });

    expect((await editOwnAccount(admin, { role: 'viewer' })).body.code).toBe('last_admin');
  });

  test('remains after each of 10 rounds in which six admins demote themselves in parallel', async () => {
    const adminCounts = [];

    while (adminCounts.length < 10 && admin) {
      const admins = [
        admin,
        ...(await Promise.all(range(5).map(() => server.createUser('admin')))),
      ];
      const responses = await Promise.all(
        admins.map(user => editOwnAccount(user, { role: 'viewer' })),
      );
      admin = admins[responses.findIndex(response => response.body.code === 'last_admin')];
      adminCounts.push(await server.context.stores.users.countActiveAdmins());
    }

    expect(adminCounts).toEqual(Array(10).fill(1));
  });
});
