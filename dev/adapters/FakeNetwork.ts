import axios, { type AxiosAdapter } from 'axios';
import { compact } from 'es-toolkit';
import type { Connectivity, SocketFactory } from '../../src/shared/application/ports';

export type Fetch = (input: string | URL | Request, init?: RequestInit) => Promise<Response>;

/** What the browser's `WebSocket` and that of the `ws` package have in common. */
interface StandardWebSocket {
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  send(data: string): void;
  close(): void;
}

/** The host's network. Wrap `fetch` to observe, drop or corrupt requests. */
export interface Transport {
  fetch: Fetch;
  openWebSocket(url: string): StandardWebSocket;
}

// axios recognises a network failure by this error's type and message.
function createNetworkError(): Error {
  return new TypeError('Failed to fetch: the device is offline');
}

/** Passes requests and sockets to `transport` only while the device is online. */
export class FakeNetwork {
  private connection = new AbortController();

  constructor(
    private readonly connectivity: Connectivity,
    private readonly transport: Transport,
  ) {
    connectivity.onChange(() => this.dropConnections());
  }

  /** Fails the requests in flight and closes the open sockets. */
  dropConnections(): void {
    const droppedConnection = this.connection;
    this.connection = new AbortController();
    droppedConnection.abort(createNetworkError());
  }

  readonly sendRequest: Fetch = async (input, init) => {
    const callerSignal = input instanceof Request ? input.signal : init?.signal;
    const signal = AbortSignal.any(compact([this.getConnectionSignal(), callerSignal]));
    signal.throwIfAborted();
    return this.transport.fetch(input, { ...init, signal });
  };

  readonly httpAdapter: AxiosAdapter = axios.getAdapter('fetch', {
    env: { fetch: this.sendRequest },
  });

  readonly createSocket: SocketFactory = (url, handlers) => {
    const signal = this.getConnectionSignal();
    const webSocket = signal.aborted ? null : this.transport.openWebSocket(url);
    let isClosed = false;
    const closeSocket = (): void => {
      isClosed = true;
      signal.removeEventListener('abort', reportClosure);
      webSocket?.close();
    };
    const reportClosure = (): void =>
      queueMicrotask(() => {
        if (!isClosed) {
          closeSocket();
          handlers.onClose();
        }
      });
    if (webSocket) {
      webSocket.addEventListener('open', () => {
        if (!isClosed) {
          handlers.onOpen();
        }
      });
      webSocket.addEventListener('message', ({ data }) => {
        if (!isClosed) {
          handlers.onMessage(String(data));
        }
      });
      webSocket.addEventListener('error', reportClosure);
      webSocket.addEventListener('close', reportClosure);
      signal.addEventListener('abort', reportClosure);
    } else {
      reportClosure();
    }
    return { send: data => webSocket?.send(data), close: closeSocket };
  };

  private getConnectionSignal(): AbortSignal {
    return this.connectivity.isOnline()
      ? this.connection.signal
      : AbortSignal.abort(createNetworkError());
  }
}
