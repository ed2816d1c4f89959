import { DAY_MS, MINUTE_MS } from '@kosmark/domain';
import { createDecoder } from 'fast-jwt';
import { requestRefresh } from '../../../../../dev/testing/server/accountRequests';
import { setUpTestServer } from '../../../../../dev/testing/server/setUpTestServer';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import { requireSuccess, TestClient } from '../../../../../dev/testing/server/TestClient';
import { createAccessTokens } from '../../../shared/security/accessTokens';
import { removeExpiredSessions } from '../application/removeExpiredRecords';

describe.each(PERSISTENCE_KINDS)('sessions on %s', kind => {
  const server = setUpTestServer(kind);
  let user;

  const rotateToken = session => requireSuccess(requestRefresh(server.api, session));
  const getRefreshStatus = async session => (await requestRefresh(server.api, session)).status;
  const getSessionId = () => createDecoder()(user.api.accessToken).sid;
  const signOut = () => server.api.post('/auth/logout', { refreshToken: user.refreshToken });

  beforeEach(async () => {
    user = await server.createUser('field');
  });

  describe('GET /auth/me', () => {
    test('answers the user of the access token', async () => {
      expect((await user.api.get('/auth/me')).body).toMatchObject({ id: user.id, role: 'field' });
    });

    test.each([
      [14, 200],
      [15, 401],
    ])('answers an access token aged %i minutes with %i', async (minuteCount, expectedStatus) => {
      server.advanceTime(minuteCount * MINUTE_MS);

      expect((await user.api.get('/auth/me')).status).toBe(expectedStatus);
    });

    test('rejects an access token signed with another secret', async () => {
      const token = createAccessTokens('another secret', server.getTime).signToken(getSessionId());

      expect((await new TestClient(server.url, token).get('/auth/me')).status).toBe(401);
    });

    test('rejects a refresh token used as an access token', async () => {
      expect((await new TestClient(server.url, user.refreshToken).get('/auth/me')).status).toBe(
        401,
      );
    });
  });

  describe('POST /auth/refresh', () => {
    test('replaces an expired access token', async () => {
      server.advanceTime(DAY_MS);

      const { accessToken } = await rotateToken(user);

      expect((await new TestClient(server.url, accessToken).get('/auth/me')).status).toBe(200);
    });

    test('accepts a token again while no successor is used', async () => {
      await rotateToken(user);

      expect(await getRefreshStatus(user)).toBe(200);
    });

    test('accepts an earlier successor after a replay', async () => {
      const firstSuccessor = await rotateToken(user);
      await rotateToken(user);

      expect(await getRefreshStatus(firstSuccessor)).toBe(200);
    });

    test('rejects a token after its successor is used', async () => {
      await rotateToken(await rotateToken(user));

      expect(await getRefreshStatus(user)).toBe(401);
    });

    test('rejects a successor after its sibling is used', async () => {
      const unusedSuccessor = await rotateToken(user);
      await rotateToken(await rotateToken(user));

      expect(await getRefreshStatus(unusedSuccessor)).toBe(401);
    });

    test.each([
      [29, 200],
      [30, 401],
    ])('answers a token aged %i days with %i', async (dayCount, expectedStatus) => {
      server.advanceTime(dayCount * DAY_MS);

      expect(await getRefreshStatus(user)).toBe(expectedStatus);
    });
  });

  describe('POST /auth/logout', () => {
    test('invalidates the access token on the next request', async () => {
      await signOut();

      expect((await user.api.get('/auth/me')).status).toBe(401);
    });

    test('invalidates the successors of the refresh token', async () => {
      const successor = await rotateToken(user);

      await signOut();

      expect(await getRefreshStatus(successor)).toBe(401);
    });

    test("leaves the user's other session valid", async () => {
      const otherSession = await server.signIn(user);

      await requireSuccess(signOut());

      expect((await otherSession.api.get('/auth/me')).status).toBe(200);
    });

    test('answers a replay with 204', async () => {
      await signOut();

      expect((await signOut()).status).toBe(204);
    });
  });

  describe('removeExpiredSessions', () => {
    test('deletes a session whose refresh tokens have all expired', async () => {
      server.advanceTime(30 * DAY_MS);

      await removeExpiredSessions(server.context);

      expect(await server.context.stores.sessions.findSessionUser(getSessionId())).toBeNull();
    });

    test('keeps an old session that has one valid refresh token', async () => {
      server.advanceTime(20 * DAY_MS);
      const successor = await rotateToken(user);
      server.advanceTime(20 * DAY_MS);

      await removeExpiredSessions(server.context);

      expect(await getRefreshStatus(successor)).toBe(200);
    });
  });
});
