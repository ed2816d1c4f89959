import { DAY_MS, MINUTE_MS } from '@kosmark/domain';
import { failSignIn, requestSignIn } from '../../../../../dev/testing/server/accountRequests';
import { setUpTestServer } from '../../../../../dev/testing/server/setUpTestServer';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess } from '../../../../../dev/testing/server/TestClient';
import { removeExpiredSignInFailures } from '../application/removeExpiredRecords';

describe.each(PERSISTENCE_KINDS)('POST /auth/login on %s', kind => {
  const server = setUpTestServer(kind);
  let user;

  beforeEach(async () => {
    user = await server.createUser('field');
  });

  test('answers the user without a password hash', async () => {
    const { body } = await requestSignIn(server.api, user);

    expect(body.user).toEqual({
      id: user.id,
      name: 'Test field',
      email: user.email,
      role: 'field',
      active: true,
      hasTemporaryPassword: false,
      createdAt: user.createdAt,
    });
  });

  test('ignores the case and surrounding spaces of email', async () => {
    const response = await requestSignIn(server.api, {
      ...user,
      email: ` ${user.email.toUpperCase()} `,
    });

    expect(response.status).toBe(200);
  });

  test('locks on the fifth consecutive failure', async () => {
    expect(await failSignIn(server.api, user.email, 5)).toEqual([401, 401, 401, 401, 423]);
  });

  test('locks an unknown email like a known one', async () => {
    expect(await failSignIn(server.api, 'locked@test.example', 5)).toEqual([
      401, 401, 401, 401, 423,
    ]);
  });

  test('answers an unknown email with the body of a wrong password', async () => {
    const knownResponse = await requestSignIn(server.api, { ...user, password: 'x' });
    const unknownResponse = await requestSignIn(server.api, {
      email: 'unknown@test.example',
      password: 'x',
    });

    expect(unknownResponse.body).toEqual(knownResponse.body);
  });

  test('gives the lock duration in retryAfter', async () => {
    await failSignIn(server.api, user.email, 4);

    const { body } = await requestSignIn(server.api, { ...user, password: 'x' });

    expect(body).toMatchObject({ code: 'locked', retryAfter: 900 });
  });

  test('gives the lock duration in the Retry-After header', async () => {
    await failSignIn(server.api, user.email, 4);

    const { headers } = await requestSignIn(server.api, { ...user, password: 'x' });

    expect(headers.get('retry-after')).toBe('900');
  });

  test.each([
    [14, 423],
    [15, 200],
  ])(
    'answers the correct password %i minutes after a lock with %i',
    async (minuteCount, expectedStatus) => {
      await failSignIn(server.api, user.email, 5);
      server.advanceTime(minuteCount * MINUTE_MS);

      expect((await requestSignIn(server.api, user)).status).toBe(expectedStatus);
    },
  );

  test('does not extend a lock for failures during it', async () => {
    await failSignIn(server.api, user.email, 5);
    server.advanceTime(10 * MINUTE_MS);
    await failSignIn(server.api, user.email, 5);
    server.advanceTime(5 * MINUTE_MS);

    expect((await requestSignIn(server.api, user)).status).toBe(200);
  });

  test('resets the failure count after a success', async () => {
    await failSignIn(server.api, user.email, 4);
    await server.signIn(user);

    expect(await failSignIn(server.api, user.email, 4)).toEqual([401, 401, 401, 401]);
  });

  test('leaves existing sessions valid during a lock', async () => {
    await failSignIn(server.api, user.email, 5);

    expect((await user.api.get('/auth/me')).status).toBe(200);
  });

  test.each([
    [29, 423],
    [31, 401],
  ])(
    'answers a fifth failure after %i days and a cleanup with %i',
    async (dayCount, expectedStatus) => {
      await failSignIn(server.api, user.email, 4);
      server.advanceTime(dayCount * DAY_MS);

      await removeExpiredSignInFailures(server.context);

      expect(await failSignIn(server.api, user.email, 1)).toEqual([expectedStatus]);
    },
  );

  describe('for a disabled account', () => {
    beforeEach(async () => {
      const admin = await server.createUser('admin');
      await requireSuccess(admin.api.patch(`/users/${user.id}`, { active: false }));
    });

    test('answers the correct password with account_disabled', async () => {
      expect(await requestSignIn(server.api, user)).toMatchObject({
        status: 403,
        body: { code: 'account_disabled' },
      });
    });

    test('answers a wrong password with 401', async () => {
      expect(await failSignIn(server.api, user.email, 1)).toEqual([401]);
    });
  });
});
