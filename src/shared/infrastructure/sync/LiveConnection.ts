import { serverMessageSchema, type ClientMessage, type ServerMessage } from '@kosmark/domain';
import { noop } from 'es-toolkit/function';
import { clamp } from 'es-toolkit/math';
import type { CancelTimer, DeviceAdapters, Socket, Unsubscribe } from '../../application/ports';
import { parseJson } from '../api/responses';
import type { Session } from '../session/Session';

const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 20_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

type Adapters = Pick<DeviceAdapters, 'appLifecycle' | 'clock' | 'connectivity' | 'createSocket'>;

/** Keeps the session's WebSocket open. Each `authenticated` message means that it has (re)opened. */
export class LiveConnection {
  private readonly listeners = new Set<(message: ServerMessage) => void>();
  private socket: Socket | null = null;
  private cancelTimer: CancelTimer = noop;
  private reconnectDelayMs = 0;

  constructor(
    private readonly apiUrl: string,
    private readonly adapters: Adapters,
    private readonly session: Session,
  ) {}

  onMessage(listener: (message: ServerMessage) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  startConnection(): void {
    const reconnect = (): void => void this.reconnectSocket();
    this.session.onEnd(
      this.adapters.connectivity.onChange(reconnect),
      // A socket can look open after suspension although the server has dropped it.
      this.adapters.appLifecycle.onForeground(reconnect),
      () => this.closeSocket(),
    );
    reconnect();
  }

  private async reconnectSocket(): Promise<void> {
    this.closeSocket();
    if (!this.adapters.connectivity.isOnline()) {
      return;
    }
    const accessToken = await this.session.getAccessToken().catch(() => null);
    if (this.session.signal.aborted) {
      return;
    }
    if (accessToken) {
      this.openSocket(accessToken);
    } else {
      this.scheduleReconnect();
    }
  }

  private openSocket(accessToken: string): void {
    this.closeSocket();
    this.socket = this.adapters.createSocket(`${this.apiUrl.replace(/^http/, 'ws')}/events`, {
      onOpen: () => this.sendMessage({ type: 'authenticate', accessToken }),
      onMessage: data => this.handleMessage(parseJson(data, serverMessageSchema), accessToken),
      onClose: () => this.scheduleReconnect(),
    });
    this.startResponseTimeout();
  }

  private handleMessage(message: ServerMessage | null, accessToken: string): void {
    if (message?.type === 'unauthorized') {
      this.session.invalidateAccessToken(accessToken);
      this.scheduleReconnect();
      return;
    }
    if (message?.type === 'authenticated') {
      this.reconnectDelayMs = 0;
    }
    this.replaceTimer(() => this.sendMessage({ type: 'ping' }), HEARTBEAT_INTERVAL_MS);
    if (message) {
      this.listeners.forEach(listener => listener(message));
    }
  }

  private sendMessage(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
    this.startResponseTimeout();
  }

  private startResponseTimeout(): void {
    this.replaceTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
  }

  /** The first attempt after a working connection is immediate; later ones back off. */
  private scheduleReconnect(): void {
    const delayMs = this.reconnectDelayMs;
    this.reconnectDelayMs = clamp(2 * delayMs, MIN_RECONNECT_DELAY_MS, MAX_RECONNECT_DELAY_MS);
    this.closeSocket();
    this.replaceTimer(() => void this.reconnectSocket(), delayMs);
  }

  private replaceTimer(callback: () => void, delayMs: number): void {
    this.cancelTimer();
    this.cancelTimer = this.adapters.clock.startTimer(callback, delayMs);
  }

  private closeSocket(): void {
    this.cancelTimer();
    this.socket?.close();
    this.socket = null;
  }
}
