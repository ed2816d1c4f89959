import { FakeAppLifecycle } from '../../../../dev/adapters/FakeAppLifecycle';
import { FakeClock } from '../../../../dev/adapters/FakeClock';
import { FakeConnectivity } from '../../../../dev/adapters/FakeConnectivity';
import { Session } from '../session/Session';
import { LiveConnection } from '../sync/LiveConnection';

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

async function startAuthenticatedConnection() {
  const sockets = [];
  const adapters = {
    appLifecycle: new FakeAppLifecycle(),
    clock: new FakeClock(),
    connectivity: new FakeConnectivity(),
    createSocket(url, handlers) {
      const socket = { url, ...handlers, send: jest.fn(), close: jest.fn() };
      sockets.push(socket);
      return socket;
    },
  };
  const session = new Session(null, { accessToken: 'access-token' });
  new LiveConnection('https://api.test.example', adapters, session).startConnection();
  await flushPromises();
  sockets[0].onOpen();
  sockets[0].onMessage('{"type":"authenticated"}');
  return { ...adapters, session, sockets };
}

describe('LiveConnection', () => {
  test('sends the token in a message and not in the URL', async () => {
    const { sockets } = await startAuthenticatedConnection();

    expect(sockets[0].url).toBe('wss://api.test.example/events');
    expect(sockets[0].send).toHaveBeenCalledWith(
      '{"type":"authenticate","accessToken":"access-token"}',
    );
  });

  test('sends a ping after 25 seconds without a message', async () => {
    const { clock, sockets } = await startAuthenticatedConnection();

    clock.advanceTime(25_000);

    expect(sockets[0].send).toHaveBeenLastCalledWith('{"type":"ping"}');
  });

  test('reconnects when a ping has no response within 20 seconds', async () => {
    const { clock, sockets } = await startAuthenticatedConnection();

    clock.advanceTime(45_000);
    await flushPromises();

    expect(sockets).toHaveLength(2);
  });

  test('keeps the socket when the pong arrives', async () => {
    const { clock, sockets } = await startAuthenticatedConnection();
    clock.advanceTime(25_000);

    sockets[0].onMessage('{"type":"pong"}');
    clock.advanceTime(20_000);

    expect(sockets[0].close).not.toHaveBeenCalled();
  });

  test('waits 1 second after a failed reconnect', async () => {
    const { clock, sockets } = await startAuthenticatedConnection();
    sockets[0].onClose();
    clock.advanceTime(0);
    await flushPromises();

    sockets[1].onClose();

    expect(clock.getPendingDelays()).toEqual([1_000]);
  });

  test('reconnects on return to the foreground', async () => {
    const { appLifecycle, sockets } = await startAuthenticatedConnection();

    appLifecycle.enterForeground();
    await flushPromises();

    expect(sockets).toHaveLength(2);
  });

  test('closes the socket when the session ends', async () => {
    const { session, sockets } = await startAuthenticatedConnection();

    session.endSession();

    expect(sockets[0].close).toHaveBeenCalledTimes(1);
  });
});
