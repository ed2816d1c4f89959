import { createNativeSocket } from '../createNativeSocket';

/** Follows React Native's WebSocket on Android. */
class MockWebSocket {
  static readonly CONNECTING = 0;
  static readonly OPEN = 1;
  static readonly CLOSED = 3;
  static lastInstance: MockWebSocket;
  readyState = MockWebSocket.CONNECTING;
  sentMessages: string[] = [];
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;

  constructor() {
    MockWebSocket.lastInstance = this;
  }

  send(data: string) {
    if (this.readyState === MockWebSocket.CONNECTING) {
      throw new Error('INVALID_STATE_ERR');
    }
    this.sentMessages.push(data);
  }

  close() {
    if (this.readyState === MockWebSocket.OPEN) {
      this.dropConnection();
    }
  }

  completeHandshake() {
    this.readyState = MockWebSocket.OPEN;
    this.onopen?.();
  }

  dropConnection() {
    this.readyState = MockWebSocket.CLOSED;
    this.onclose?.();
  }
}

Object.assign(globalThis, { WebSocket: MockWebSocket });

function createSocket() {
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const socket = createNativeSocket('wss://api.test/events', handlers);
  return { handlers, socket, webSocket: MockWebSocket.lastInstance };
}

describe('createNativeSocket', () => {
  test('sends a message from onOpen', () => {
    const { handlers, socket, webSocket } = createSocket();
    handlers.onOpen.mockImplementation(() => socket.send('authenticate'));
    webSocket.completeHandshake();
    expect(webSocket.sentMessages).toEqual(['authenticate']);
  });

  test('drops a message that is sent during the handshake', () => {
    const { socket, webSocket } = createSocket();
    socket.send('ping');
    expect(webSocket.sentMessages).toEqual([]);
  });

  test('passes message data to onMessage', () => {
    const { handlers, webSocket } = createSocket();
    webSocket.onmessage?.({ data: 'pong' });
    expect(handlers.onMessage.mock.calls).toEqual([['pong']]);
  });

  test('calls onClose when the connection drops', () => {
    const { handlers, webSocket } = createSocket();
    webSocket.dropConnection();
    expect(handlers.onClose).toHaveBeenCalledTimes(1);
  });

  test('does not call onClose after close', () => {
    const { handlers, socket, webSocket } = createSocket();
    webSocket.completeHandshake();
    socket.close();
    expect(handlers.onClose).not.toHaveBeenCalled();
  });

  test('closes a connection whose handshake completes after close', () => {
    const { socket, webSocket } = createSocket();
    socket.close();
    webSocket.completeHandshake();
    expect(webSocket.readyState).toBe(MockWebSocket.CLOSED);
  });
});
