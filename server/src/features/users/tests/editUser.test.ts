import { randomUUID } from 'node:crypto';
import { requestRefresh, requestSignIn } from '../../../../../dev/testing/server/accountRequests';
import { createTestProject } from '../../../../../dev/testing/server/projectBuilders';
import { setUpTestServer } from '../../../../../dev/testing/server/setUpTestServer';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';

describe.each(PERSISTENCE_KINDS)('PATCH /users/:id on %s', kind => {
  const server = setUpTestServer(kind);
  let admin;
  let user;

  const editUser = changes => admin.api.patch(`/users/${user.id}`, changes);

  beforeEach(async () => {
    admin = await server.createUser('admin');
    user = await server.createUser('reviewer');
  });

  test('changes only the fields that are sent', async () => {
    await editUser({ name: 'Anil Patil' });

    expect((await user.api.get('/auth/me')).body).toMatchObject({
      name: 'Anil Patil',
      email: user.email,
      role: 'reviewer',
    });
  });

  test('answers an empty edit with the unchanged user', async () => {
    expect(await editUser({})).toMatchObject({ status: 200, body: { name: 'Test reviewer' } });
  });

  test('moves sign-in to a changed email', async () => {
    await editUser({ email: 'Changed@test.example' });

    expect(
      (await requestSignIn(server.api, { ...user, email: 'changed@test.example' })).status,
    ).toBe(200);
  });

  test("rejects another user's email as duplicate_email", async () => {
    expect(await editUser({ email: admin.email })).toMatchObject({
      status: 409,
      body: { code: 'duplicate_email' },
    });
  });

  test('answers an unknown id with 404', async () => {
    expect((await admin.api.patch(`/users/${randomUUID()}`, {})).status).toBe(404);
  });

  test('applies a role change to the next request', async () => {
    const project = await createTestProject(admin);

    await editUser({ role: 'field' });

    expect((await user.api.get(`/projects/${project.id}`)).status).toBe(404);
  });

  test("increments the version of a renamed officer's project", async () => {
    const project = await createTestProject(admin, { assignedOfficerIds: [user.id] });

    await editUser({ name: 'Anil Patil' });

    expect((await admin.api.get(`/projects/${project.id}`)).body).toMatchObject({
      version: 2,
      assignedOfficers: [{ name: 'Anil Patil' }],
    });
  });

  describe('after disabling', () => {
    beforeEach(() => editUser({ active: false }));

    test('the next request answers account_disabled', async () => {
      expect(await user.api.get('/projects')).toMatchObject({
        status: 403,
        body: { code: 'account_disabled' },
      });
    });

    test('a refresh answers account_disabled', async () => {
      expect((await requestRefresh(server.api, user)).body.code).toBe('account_disabled');
    });

    describe('and re-enabling', () => {
      beforeEach(() => editUser({ active: true }));

      test('the earlier access token is rejected', async () => {
        expect((await user.api.get('/projects')).status).toBe(401);
      });

      test('the earlier refresh token is rejected', async () => {
        expect((await requestRefresh(server.api, user)).status).toBe(401);
      });

      test('the user can sign in', async () => {
        expect((await requestSignIn(server.api, user)).status).toBe(200);
      });
    });
  });
});
