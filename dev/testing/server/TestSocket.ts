import { serverMessageSchema, type ClientMessage, type ServerMessage } from '@kosmark/domain';
import { isMatch } from 'es-toolkit/compat';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { TestClient } from './TestClient';

/** A client of `GET /events` that records every message. */
export class TestSocket {
  readonly messages: ServerMessage[] = [];
  /** Resolves when the socket closes. */
  readonly closeCode: Promise<number>;

  constructor(readonly socket: WebSocket) {
    socket.on('message', (payload: Buffer) => {
      this.messages.push(serverMessageSchema.parse(JSON.parse(payload.toString())));
    });
    this.closeCode = new Promise(resolve => socket.once('close', resolve));
  }

  sendMessage(message: ClientMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  /** Resolves the first message, past or future, that has the fields of `expected`. */
  async waitForMessage(expected: Partial<ServerMessage>): Promise<ServerMessage> {
    for (;;) {
      const message = this.messages.find(candidate => isMatch(candidate, expected));
      if (message) {
        return message;
      }
      if (this.socket.readyState === WebSocket.CLOSED) {
        throw new Error(`The socket closed without the message ${JSON.stringify(expected)}`);
      }
      await Promise.race([once(this.socket, 'message'), this.closeCode]);
    }
  }
}

export async function openSocket({ baseUrl }: TestClient): Promise<TestSocket> {
  const testSocket = new TestSocket(new WebSocket(`${baseUrl}/events`));
  await once(testSocket.socket, 'open');
  return testSocket;
}

/** `messages` starts after the `authenticated` message. */
export async function openAuthenticatedSocket(api: TestClient): Promise<TestSocket> {
  const testSocket = await openSocket(api);
  testSocket.sendMessage({ type: 'authenticate', accessToken: api.accessToken ?? '' });
  await testSocket.waitForMessage({ type: 'authenticated' });
  testSocket.messages.shift();
  return testSocket;
}
