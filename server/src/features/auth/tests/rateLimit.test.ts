import { range } from 'es-toolkit';
import { failSignIn, requestSignIn } from '../../../../../dev/testing/server/accountRequests';
import { startTestServer } from '../../../../../dev/testing/server/startTestServer';

describe('the sign-in rate limit', () => {
  let server;
  let user;

  beforeEach(async () => {
    // A constant clock keeps every request in one window of the limit.
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-08T04:00:00Z'));
    server = await startTestServer('memory');
    user = await server.createUser('field');
  });

  afterEach(() => {
    jest.restoreAllMocks();
    return server.stop();
  });

  test('admits 100 users behind one address who each fail four times', async () => {
    const users = await Promise.all(range(100).map(() => server.createUser('field')));
    await Promise.all(users.map(({ email }) => failSignIn(server.api, email, 4)));

    const responses = await Promise.all(users.map(officer => requestSignIn(server.api, officer)));

    expect(responses.filter(response => response.status === 200)).toHaveLength(100);
  });

  test('does not count a successful sign-in', async () => {
    const lockedUser = await server.createUser('field');
    await failSignIn(server.api, lockedUser.email, 999);
    await server.signIn(user);

    expect((await requestSignIn(server.api, user)).status).toBe(200);
  });

  test('answers rate_limited after 1,000 failures from one address', async () => {
    await failSignIn(server.api, user.email, 1000);

    expect(await requestSignIn(server.api, user)).toMatchObject({
      status: 429,
      body: { code: 'rate_limited', retryAfter: 60 },
    });
  });

  test('counts each client address behind the proxy separately', async () => {
    const { email, password } = await server.createUser('field');
    await failSignIn(server.api, user.email, 1000);

    const response = await server.api.sendRequest(
      'POST',
      '/auth/login',
      { email, password },
      { 'x-forwarded-for': '192.0.2.7' },
    );

    expect(response.status).toBe(200);
  });
});
