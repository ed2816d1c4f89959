import type { PoolClient } from 'pg';
import type { ServerEvent } from './ServerEvent';

const EVENT_CHANNEL = 'kosmark_events';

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
