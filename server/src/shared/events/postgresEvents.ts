import { noop } from 'es-toolkit';
import { Client, type ClientConfig, type PoolClient } from 'pg';
import type { EventSubscriber, ServerEvent } from './ServerEvent';

const EVENT_CHANNEL = 'kosmark_events';
const RECONNECT_DELAY_MS = 500;

/** PostgreSQL delivers the notifications when the transaction of `client` commits. */
export async function notifyEvents(client: PoolClient, events: ServerEvent[]): Promise<void> {
  if (events.length > 0) {
    await client.query({
      name: 'notify_events',
      text: 'select pg_notify($1, payload) from unnest($2::text[]) as payload',
      values: [EVENT_CHANNEL, events.map(event => JSON.stringify(event))],
    });
  }
}

/** Holds a LISTEN connection, and reconnects until it is stopped. */
export class PostgresEventListener {
  private client: Client | null = null;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(private readonly config: ClientConfig) {}

  async startListening(subscriber: EventSubscriber): Promise<void> {
    const client = new Client(this.config);
    this.client = client;
    client.on('notification', ({ payload }) => {
      if (payload) {
        subscriber.onEvent(JSON.parse(payload) as ServerEvent);
      }
    });
    client.on('error', () => void client.end());
    // `end` also follows a failed connection attempt.
    client.once('end', () => this.scheduleReconnect(subscriber));
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  async stopListening(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(subscriber: EventSubscriber): void {
    if (!this.isStopped) {
      this.reconnectTimer = setTimeout(() => {
        this.startListening(subscriber).then(() => subscriber.onResume(), noop);
      }, RECONNECT_DELAY_MS);
    }
  }
}
