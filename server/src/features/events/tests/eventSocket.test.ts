import { EventEmitter } from 'node:events';
import { ClientSubscription } from '../application/ClientSubscription';
import { createSocketClient, serveSocket } from '../infrastructure/eventSocket';

class FakeSocket extends EventEmitter {
  bufferedAmount = 0;
  send = jest.fn();
  ping = jest.fn(() => this.emit('pong'));
  close = jest.fn(() => this.emit('close'));
  terminate = jest.fn(() => this.emit('close'));
}

describe('serveSocket', () => {
  let socket;
  let authenticateToken;

  const receiveMessage = message => socket.emit('message', Buffer.from(JSON.stringify(message)));

  function authenticateAndAdvance(durationMs) {
    receiveMessage({ type: 'authenticate', accessToken: 'token' });
    return jest.advanceTimersByTimeAsync(durationMs);
  }

  beforeEach(() => {
    jest.useFakeTimers({ now: 0 });
    socket = new FakeSocket();
    authenticateToken = jest
      .fn()
      .mockResolvedValue({ expiryTime: 900_000, user: { id: 'user-1', role: 'admin' } });
    const client = createSocketClient(socket, { error: jest.fn() });
    serveSocket(socket, new ClientSubscription({ client, authenticateToken, getTime: Date.now }));
  });

  afterEach(() => jest.useRealTimers());

  test('closes a socket that has not authenticated after 10 seconds', () => {
    jest.advanceTimersByTime(10_000);

    expect(socket.close).toHaveBeenCalledWith(1008);
  });

  test('keeps an authenticated socket open while it answers pings', async () => {
    await authenticateAndAdvance(899_000);

    expect(socket.close).not.toHaveBeenCalled();
    expect(socket.terminate).not.toHaveBeenCalled();
  });

  test('closes an idle socket when its access token expires', async () => {
    await authenticateAndAdvance(900_000);

    expect(socket.send).toHaveBeenLastCalledWith('{"type":"unauthorized"}');
  });

  test('terminates a socket that leaves a ping unanswered for 30 seconds', async () => {
    socket.ping.mockReset();

    await authenticateAndAdvance(60_000);

    expect(socket.terminate).toHaveBeenCalledTimes(1);
  });

  test('terminates a socket with more than 4 MB unsent', () => {
    socket.bufferedAmount = 4_194_305;

    receiveMessage({ type: 'ping' });

    expect(socket.terminate).toHaveBeenCalledTimes(1);
  });

  test('reads the session once for repeated authenticate messages', async () => {
    await authenticateAndAdvance(0);
    await authenticateAndAdvance(0);

    expect(authenticateToken).toHaveBeenCalledTimes(1);
  });

  describe('when the session cannot be read', () => {
    beforeEach(() => {
      authenticateToken.mockRejectedValue(new Error('Connection terminated'));
      return authenticateAndAdvance(0);
    });

    test('closes with code 1011', () => {
      expect(socket.close).toHaveBeenCalledWith(1011);
    });

    test('sends no unauthorized message', () => {
      expect(socket.send).not.toHaveBeenCalled();
    });
  });

  test('clears its timers when the socket closes', () => {
    socket.emit('close');

    expect(jest.getTimerCount()).toBe(0);
  });
});
