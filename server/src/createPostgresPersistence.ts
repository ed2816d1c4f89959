import { noop } from 'es-toolkit';
import { Pool, type PoolClient } from 'pg';
import type { Persistence } from './Context';
import { createPostgresStores } from './createPostgresStores';
import { createDatabase } from './shared/database/connection';
import { notifyEvents } from './shared/events/postgresEvents';
import type { ServerEvent } from './shared/events/ServerEvent';
import type { Stores, Transaction } from './Stores';

const CONNECTION_TIMEOUT_MS = 20_000;

export function createPostgresPersistence(databaseUrl: string): Persistence {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection rejects its queries and leaves the pool. Without listeners it would also
  // terminate the process.
  pool.on('error', noop);
  pool.on('connect', client => client.on('error', noop));

  // Stores prepare their statements on creation, so each connection keeps its own.
  const storesByClient = new WeakMap<PoolClient, Stores>();

  function getClientStores(client: PoolClient): Stores {
    const stores = storesByClient.get(client) ?? createPostgresStores(createDatabase(client));
    storesByClient.set(client, stores);
    return stores;
  }

  async function runInTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect();
    const pendingEvents: ServerEvent[] = [];
    try {
      await client.query('begin');
      const result = await operation({
        ...getClientStores(client),
        publishEvents: events => pendingEvents.push(...events),
      });
      await notifyEvents(client, pendingEvents);
      await client.query('commit');
      return result;
    } catch (error) {
      // The rollback fails only on a lost connection, which has already ended the transaction.
      await client.query('rollback').catch(noop);
      throw error;
    } finally {
      client.release();
    }
  }

  return {
    stores: createPostgresStores(createDatabase(pool)),
    runInTransaction,
    checkHealth: async () => {
      await pool.query('select 1');
    },
    close: () => pool.end(),
  };
}
