import { randomUUID } from 'node:crypto';
import { buildUserInput, failSignIn } from '../../../../../dev/testing/server/accountRequests';
import { createTestProject } from '../../../../../dev/testing/server/projectBuilders';
import { setUpTestServer } from '../../../../../dev/testing/server/setUpTestServer';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';

describe.each(PERSISTENCE_KINDS)('GET /audit-log on %s', kind => {
  const server = setUpTestServer(kind);
  let admin;
  let user;

  const listEntries = async query => (await admin.api.get(`/audit-log?${query}`)).body.items;
  const listUserEntries = () => listEntries(`entityId=${user.id}`);
  const getActions = entries => entries.map(entry => `${entry.action} ${entry.entity}`);

  beforeEach(async () => {
    admin = await server.createUser('admin', { name: 'Meera Kulkarni' });
    user = (await admin.api.post('/users', buildUserInput())).body;
  });

  test('lists the newest entry first', async () => {
    await admin.api.patch(`/users/${user.id}`, { role: 'viewer' });

    expect(getActions(await listUserEntries())).toEqual(['edit user', 'create user']);
  });

  test('continues from nextCursor', async () => {
    const query = `userId=${admin.id}&limit=1`;
    const { nextCursor } = (await admin.api.get(`/audit-log?${query}`)).body;

    expect(getActions(await listEntries(`${query}&cursor=${nextCursor}`))).toEqual([
      'sign_in user',
    ]);
  });

  test('combines the entity and userId filters', async () => {
    await createTestProject(admin);
    await createTestProject(await server.createUser('admin'));

    expect(getActions(await listEntries(`entity=project&userId=${admin.id}`))).toEqual([
      'create project',
    ]);
  });

  test('filters by projectId', async () => {
    const project = await createTestProject(admin);

    expect(getActions(await listEntries(`projectId=${project.id}`))).toEqual(['create project']);
  });

  test('names the author and the record', async () => {
    expect(await listUserEntries()).toMatchObject([
      { userName: 'Meera Kulkarni', entityLabel: 'Sunita Jadhav' },
    ]);
  });

  test('holds the previous and new values of only the changed fields', async () => {
    await admin.api.patch(`/users/${user.id}`, { name: 'Sunita Jadhav', role: 'viewer' });

    const [{ previousValues, newValues }] = await listUserEntries();

    expect([previousValues, newValues]).toEqual([{ role: 'field' }, { role: 'viewer' }]);
  });

  test('holds the decoded device header', async () => {
    await admin.api.sendRequest(
      'PATCH',
      `/users/${user.id}`,
      { active: false },
      { 'x-device': 'Redmi%2012%2C%20Android%2014' },
    );

    expect((await listUserEntries())[0].device).toBe('Redmi 12, Android 14');
  });

  test('holds no password for a create or a reset', async () => {
    await admin.api.post(`/users/${user.id}/password`, { password: randomUUID() });

    expect((await listUserEntries()).map(entry => entry.newValues)).toEqual([
      null,
      { name: 'Sunita Jadhav', email: user.email, role: 'field' },
    ]);
  });

  test('has no entry for a rejected write', async () => {
    await admin.api.patch(`/users/${user.id}`, { email: admin.email });

    expect(getActions(await listUserEntries())).toEqual(['create user']);
  });

  test('has one entry for a sign-in lock', async () => {
    await failSignIn(server.api, user.email, 6);

    expect(getActions(await listUserEntries())).toEqual(['lock user', 'create user']);
  });
});

describe('the audit_log table', () => {
  const server = setUpTestServer('postgres');

  test.each(["update audit_log set device = 'x'", 'delete from audit_log', 'truncate audit_log'])(
    'rejects %s',
    async statement => {
      await server.createUser('admin');

      await expect(server.database.runQuery(statement)).rejects.toThrow('append-only');
    },
  );
});
