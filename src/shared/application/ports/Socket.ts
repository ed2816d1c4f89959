export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  /** Called once when the connection fails or the peer closes it; never after `Socket.close`. */
  onClose(): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export type SocketFactory = (url: string, handlers: SocketHandlers) => Socket;
