import { countBy, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { requestRefresh, requestSignIn } from '../../../../../dev/testing/server/accountRequests';
import { setUpTestServer } from '../../../../../dev/testing/server/setUpTestServer';
import { TestClient } from '../../../../../dev/testing/server/TestClient';

describe('sessions across two instances', () => {
  const server = setUpTestServer('postgres');
  let clients;
  let user;

  const sendInParallel = (requestCount, sendRequest) =>
    Promise.all(range(requestCount).map(index => sendRequest(clients[index % 2], index)));
  const countStatuses = responses => countBy(responses, response => response.status);

  beforeAll(async () => {
    clients = [server.api, new TestClient(await server.startInstance())];
  });

  beforeEach(async () => {
    user = await server.createUser('field');
  });

  test('20 parallel wrong passwords get exactly four 401 responses before the lock', async () => {
    const responses = await sendInParallel(20, api =>
      requestSignIn(api, { ...user, password: 'x' }),
    );

    expect(countStatuses(responses)).toEqual({ 401: 4, 423: 16 });
  });

  test('20 parallel refreshes of one token all succeed', async () => {
    const responses = await sendInParallel(20, api => requestRefresh(api, user));

    expect(countStatuses(responses)).toEqual({ 200: 20 });
  });

  test('exactly one of 10 sibling tokens succeeds when all are used in parallel', async () => {
    const siblings = await sendInParallel(10, api => requestRefresh(api, user));

    const responses = await sendInParallel(10, (api, index) =>
      requestRefresh(api, siblings[index].body),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 401: 9 });
  });

  test('sign-ins concurrent with a password reset leave no session', async () => {
    const admin = await server.createUser('admin');
    const signInUntilRejected = async api => {
      if ((await requestSignIn(api, user)).status === 200) {
        await signInUntilRejected(api);
      }
    };

    await Promise.all([
      sendInParallel(6, signInUntilRejected),
      admin.api.post(`/users/${user.id}/password`, { password: randomUUID() }),
    ]);

    expect(
      await server.database.runQuery('select id from sessions where user_id = $1', [user.id]),
    ).toEqual([]);
  });
});
