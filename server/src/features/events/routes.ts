import websocket from '@fastify/websocket';
import type { Persistence, ServerContext } from '../../Context';
import type { Router } from '../../shared/http/routing';
import { authenticateAccessToken } from '../auth';
import { ClientSubscription } from './application/ClientSubscription';
import { createSocketClient, serveSocket } from './infrastructure/eventSocket';

const MAX_CLIENT_MESSAGE_BYTES = 4096;

export async function registerEventRoutes(
  router: Router,
  context: ServerContext,
  persistence: Persistence,
): Promise<void> {
  const subscriptions = new Set<ClientSubscription>();

  await router.register(websocket, {
    options: { maxPayload: MAX_CLIENT_MESSAGE_BYTES },
    // A protocol error is a client error, so it is not logged as a server error.
    errorHandler: (_error, socket) => socket.terminate(),
    // A closing handshake would delay the shutdown for phones that are unreachable.
    preClose: async () => router.websocketServer.clients.forEach(socket => socket.terminate()),
  });

  router.addHook('onReady', () =>
    persistence.subscribeToEvents({
      onEvent: event => subscriptions.forEach(subscription => subscription.handleEvent(event)),
      onResume: () =>
        subscriptions.forEach(subscription => subscription.handleEvent({ type: 'events_lost' })),
    }),
  );

  router.get('/events', { websocket: true }, (socket, request) => {
    const subscription = new ClientSubscription({
      client: createSocketClient(socket, request.log),
      authenticateToken: accessToken => authenticateAccessToken(context, accessToken),
      getTime: context.getTime,
    });
    subscriptions.add(subscription);
    socket.on('close', () => subscriptions.delete(subscription));
    serveSocket(socket, subscription);
  });
}
