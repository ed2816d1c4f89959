import { readConfig, serverConfigSchema } from '../shared/config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/kosmark',
  TOKEN_SECRET: 's'.repeat(32),
  MEDIA_DIRECTORY: '/var/lib/kosmark/media',
};

describe('readConfig', () => {
  test('defaults to port 3000 on loopback', () => {
    expect(readConfig(serverConfigSchema, ENVIRONMENT)).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
    });
  });

  test('names every missing variable', () => {
    expect(() => readConfig(serverConfigSchema, {})).toThrow(
      new Error('DATABASE_URL is not set\nTOKEN_SECRET is not set\nMEDIA_DIRECTORY is not set'),
    );
  });

  test.each([
    ['DATABASE_URL', 'mysql://localhost/kosmark', 'must be a postgres:// URL'],
    ['TOKEN_SECRET', 's'.repeat(31), 'must have at least 32 characters'],
    ['MEDIA_DIRECTORY', ' ', 'is not set'],
    ['PORT', 'http', 'must be an integer from 0 to 65535'],
    ['PORT', '65536', 'must be an integer from 0 to 65535'],
    ['TRUSTED_PROXIES', 'proxy', 'must be a comma-separated list of IP addresses or CIDR ranges'],
  ])('rejects %s=%j without quoting the value', (name, value, expectedCause) => {
    expect(() => readConfig(serverConfigSchema, { ...ENVIRONMENT, [name]: value })).toThrow(
      new Error(`${name} ${expectedCause}`),
    );
  });

  test('splits TRUSTED_PROXIES at commas', () => {
    const config = readConfig(serverConfigSchema, {
      ...ENVIRONMENT,
      TRUSTED_PROXIES: '192.0.2.0/24, ::1',
    });

    expect(config.TRUSTED_PROXIES).toEqual(['192.0.2.0/24', '::1']);
  });
});
