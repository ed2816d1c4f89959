import type { WebSocket } from '@fastify/websocket';
import { clientMessageSchema, type ServerMessage } from '@kosmark/domain';
import { attempt } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import type { ClientSubscription, EventClient } from '../application/ClientSubscription';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_BUFFERED_BYTES = 4_194_304;
const CLOSE_CODES = { policyViolation: 1008, internalError: 1011 };

function sendMessage(socket: WebSocket, message: ServerMessage): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else {
    socket.send(JSON.stringify(message));
  }
}

export function createSocketClient(socket: WebSocket, logger: FastifyBaseLogger): EventClient {
  return {
    sendMessage: message => sendMessage(socket, message),
    closeAsUnauthorized() {
      sendMessage(socket, { type: 'unauthorized' });
      socket.close(CLOSE_CODES.policyViolation);
    },
    closeOnServerError(error) {
      logger.error({ err: error }, 'The session of a WebSocket could not be read');
      socket.close(CLOSE_CODES.internalError);
    },
  };
}

function startHeartbeat(socket: WebSocket, subscription: ClientSubscription): NodeJS.Timeout {
  let isPongPending = false;
  socket.on('pong', () => {
    isPongPending = false;
  });
  return setInterval(() => {
    if (isPongPending) {
      socket.terminate();
      return;
    }
    isPongPending = true;
    socket.ping();
    subscription.enforceAuthentication();
  }, HEARTBEAT_INTERVAL_MS);
}

/** Handles the client's messages, and closes a socket that is unauthenticated or unresponsive. */
export function serveSocket(socket: WebSocket, subscription: ClientSubscription): void {
  const heartbeatTimer = startHeartbeat(socket, subscription);
  const authenticationTimer = setTimeout(
    () => subscription.enforceAuthentication(),
    AUTHENTICATION_TIMEOUT_MS,
  );
  socket.on('close', () => {
    clearInterval(heartbeatTimer);
    clearTimeout(authenticationTimer);
  });

  socket.on('message', (payload: Buffer) => {
    const [, message] = attempt(() => clientMessageSchema.parse(JSON.parse(payload.toString())));
    if (!message) {
      socket.close(CLOSE_CODES.policyViolation, 'Expected an authenticate or ping message');
    } else if (message.type === 'authenticate') {
      subscription.authenticateClient(message.accessToken);
    } else {
      sendMessage(socket, { type: 'pong' });
    }
  });
}
