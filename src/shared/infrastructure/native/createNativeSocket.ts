import type { Socket, SocketHandlers } from '../../application/ports';

export function createNativeSocket(url: string, handlers: SocketHandlers): Socket {
  const webSocket = new WebSocket(url);
  webSocket.onopen = () => handlers.onOpen();
  webSocket.onmessage = event => handlers.onMessage(String(event.data));
  // React Native dispatches `close` after every `error`.
  webSocket.onclose = () => handlers.onClose();

  return {
    send(data: string): void {
      if (webSocket.readyState === WebSocket.OPEN) {
        webSocket.send(data);
      }
    },
    close(): void {
      // Android ignores `close` during the handshake, so a connection that opens later is closed
      // again.
      webSocket.onopen = () => webSocket.close();
      webSocket.onmessage = null;
      webSocket.onclose = null;
      webSocket.close();
    },
  };
}
