import { range } from 'es-toolkit';
import { createTestProject } from '../../../dev/testing/server/projectBuilders';
import { setUpTestServer } from '../../../dev/testing/server/setUpTestServer';

describe('HTTP handling', () => {
  const server = setUpTestServer('memory');
  let admin;

  beforeAll(async () => {
    admin = await server.createUser('admin');
    await Promise.all(range(20).map(() => createTestProject(admin)));
  });

  test.each(['/health', '/projects', '/unknown'])(
    'the response to %s forbids caching, sniffing and framing',
    async path => {
      const { headers } = await admin.api.get(path);

      expect(Object.fromEntries(headers)).toMatchObject({
        'cache-control': 'no-store',
        'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
        'x-content-type-options': 'nosniff',
      });
    },
  );

  test.each([
    [1, null],
    [20, 'gzip'],
  ])('a list of %i projects has the content encoding %s', async (limit, expectedEncoding) => {
    const { headers } = await admin.api.get(`/projects?limit=${limit}`);

    expect(headers.get('content-encoding')).toBe(expectedEncoding);
  });

  test('an unknown route answers not_found', async () => {
    expect((await server.api.post('/auth/register', {})).body).toEqual({
      code: 'not_found',
      message: 'No route matches POST /auth/register',
    });
  });

  test('a malformed URL answers validation_failed', async () => {
    expect(await admin.api.get('/projects/%zz')).toMatchObject({
      status: 400,
      body: { code: 'validation_failed' },
    });
  });

  test.each([
    ['application/json', '{"email":'],
    ['application/json', '[]'],
    ['application/xml', '<email/>'],
  ])('the %s body %s answers validation_failed', async (contentType, body) => {
    const response = await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': contentType },
      body,
    });

    expect(await response.json()).toMatchObject({ code: 'validation_failed' });
  });

  test.each(['application/json', 'application/x-www-form-urlencoded'])(
    'an empty %s body is accepted by a route without parameters',
    async contentType => {
      const { id } = await createTestProject(admin);
      await admin.api.post(`/projects/${id}/stall`, { remarks: 'Land dispute' });

      const response = await admin.api.sendRequest('POST', `/projects/${id}/resume`, undefined, {
        'content-type': contentType,
      });

      expect(response.status).toBe(200);
    },
  );
});
