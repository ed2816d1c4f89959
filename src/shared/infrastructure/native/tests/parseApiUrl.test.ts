import { parseApiUrl } from '../parseApiUrl';

describe('parseApiUrl', () => {
  test('removes a trailing slash', () => {
    expect(parseApiUrl('https://works.test/api/', false)).toBe('https://works.test/api');
  });

  test('accepts HTTP in a debug build', () => {
    expect(parseApiUrl('http://127.0.0.1:3000', true)).toBe('http://127.0.0.1:3000');
  });

  test('rejects HTTP in a release build', () => {
    expect(() => parseApiUrl('http://works.test', false)).toThrow(
      'API_URL in .env must use HTTPS in a release build; received "http://works.test"',
    );
  });

  test.each([undefined, '', 'works.test', 'https://', 'https://a b'])('rejects %p', apiUrl => {
    expect(() => parseApiUrl(apiUrl, true)).toThrow('API_URL in .env must be an HTTP or HTTPS URL');
  });
});
