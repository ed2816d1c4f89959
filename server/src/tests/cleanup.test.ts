import { MINUTE_MS } from '@kosmark/domain';
import Fastify from 'fastify';
import { scheduleCleanup } from '../cleanup';

describe('scheduleCleanup with a database that rejects every transaction', () => {
  let server;
  let logError;

  beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    server = Fastify({ logger: { level: 'silent' } });
    logError = jest.spyOn(server.log, 'error');
    scheduleCleanup(server, {
      getTime: Date.now,
      runInTransaction: () => Promise.reject(new Error('Connection terminated')),
    });
    await server.ready();
  });

  afterEach(() => jest.useRealTimers());

  test('attempts every task at start and logs each failure', async () => {
    await server.close();

    expect(logError.mock.calls.map(([, message]) => message)).toEqual([
      'The cleanup task removeExpiredSessions failed',
      'The cleanup task removeExpiredSignInFailures failed',
      'The cleanup task removeAbandonedUploads failed',
    ]);
  });

  test('attempts the three tasks again after an hour', async () => {
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    expect(logError).toHaveBeenCalledTimes(6);
  });

  test('leaves no timer after the server closes', async () => {
    await server.close();

    expect(jest.getTimerCount()).toBe(0);
  });
});
