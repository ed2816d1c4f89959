import { WebSocket } from 'ws';
import type { Transport } from './FakeNetwork';

export const NODE_TRANSPORT: Transport = {
  fetch: (input, init) => fetch(input, init),
  openWebSocket: url => new WebSocket(url),
};
