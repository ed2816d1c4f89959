import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import {
  failSignIn,
  requestRefresh,
  requestSignIn,
} from '../../../../../dev/testing/server/accountRequests';
import { setUpTestServer } from '../../../../../dev/testing/server/setUpTestServer';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';

describe.each(PERSISTENCE_KINDS)('passwords on %s', kind => {
  const server = setUpTestServer(kind);
  const newPassword = randomUUID();
  let admin;
  let user;

  const resetPassword = () =>
    admin.api.post(`/users/${user.id}/password`, { password: newPassword });
  const changePassword = overrides =>
    user.api.post('/auth/password', { currentPassword: user.password, newPassword, ...overrides });
  const signInWithNewPassword = () => requestSignIn(server.api, { ...user, password: newPassword });

  beforeEach(async () => {
    admin = await server.createUser('admin');
    user = await server.createUser('viewer');
  });

  describe.each([
    ['a reset', resetPassword],
    ['a change', changePassword],
  ])('%s', (_name, replacePassword) => {
    test('enables the new password', async () => {
      await replacePassword();

      expect((await signInWithNewPassword()).status).toBe(200);
    });

    test('invalidates the old password', async () => {
      await replacePassword();

      expect((await requestSignIn(server.api, user)).status).toBe(401);
    });

    test("invalidates the access token of the user's other session", async () => {
      const otherSession = await server.signIn(user);

      await replacePassword();

      expect((await otherSession.api.get('/auth/me')).status).toBe(401);
    });

    test("invalidates the refresh token of the user's other session", async () => {
      const otherSession = await server.signIn(user);

      await replacePassword();

      expect((await requestRefresh(server.api, otherSession)).status).toBe(401);
    });
  });

  describe('POST /users/:id/password', () => {
    test('marks the password as temporary', async () => {
      await resetPassword();

      expect((await signInWithNewPassword()).body.user.hasTemporaryPassword).toBe(true);
    });

    test('clears the sign-in lock', async () => {
      await failSignIn(server.api, user.email, 5);

      await resetPassword();

      expect((await signInWithNewPassword()).status).toBe(200);
    });
  });

  describe('POST /auth/password', () => {
    test("keeps the caller's session", async () => {
      await requireSuccess(changePassword());

      expect((await requestRefresh(server.api, user)).status).toBe(200);
    });

    test('clears hasTemporaryPassword', async () => {
      user = await server.createUser('field', { hasTemporaryPassword: true });

      await changePassword();

      expect((await user.api.get('/auth/me')).body.hasTemporaryPassword).toBe(false);
    });

    test('rejects a wrong currentPassword as incorrect_password', async () => {
      expect(await changePassword({ currentPassword: 'x' })).toMatchObject({
        status: 400,
        body: { code: 'incorrect_password' },
      });
    });

    test('rejects a newPassword equal to currentPassword', async () => {
      const { body } = await changePassword({ newPassword: user.password });

      expect(body).toMatchObject({ code: 'validation_failed', field: 'newPassword' });
    });

    test('answers rate_limited after 10 failures in a minute', async () => {
      await Promise.all(range(10).map(() => changePassword({ currentPassword: 'x' })));

      expect(await changePassword()).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    });
  });
});
