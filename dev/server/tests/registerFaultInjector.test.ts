import { startTestServer, type TestServer } from '../../testing/server/startTestServer';
import { registerFaultInjector } from '../registerFaultInjector';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer('memory', registerFaultInjector);
});
afterAll(() => server.stop());

const setFaults = (faults: object) => server.api.sendRequest('PUT', '/dev/faults', faults);

describe('registerFaultInjector', () => {
  test.each([
    [{ status: 503 }, 503],
    [{ status: 403 }, 403],
    [{}, 200],
    [{ status: 503, failureRate: 0 }, 200],
    [{ status: 503, method: 'POST' }, 200],
    [{ status: 503, pathPrefix: '/updates' }, 200],
  ])('with the faults %j, GET /health answers %i', async (faults, expectedStatus) => {
    await setFaults(faults);

    expect((await server.api.get('/health')).status).toBe(expectedStatus);
  });

  test('a status of 200 replaces the response with an HTML page', async () => {
    await setFaults({ status: 200 });

    expect(String((await server.api.get('/health')).body)).toBe('<h1>200 OK</h1>');
  });

  test('an unknown field answers 400', async () => {
    expect((await setFaults({ statusCode: 503 })).status).toBe(400);
  });
});
