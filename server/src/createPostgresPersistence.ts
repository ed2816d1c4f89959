import { MINUTE_MS } from '@kosmark/domain';
import { noop } from 'es-toolkit';
import { Pool, type PoolClient } from 'pg';
import type { Persistence } from './Context';
import { createPostgresStores } from './createPostgresStores';
import { createConnectionConfig, createDatabase } from './shared/database/connection';
import { TransactionControlError } from './shared/errors/databaseErrors';
import { notifyEvents, PostgresEventListener } from './shared/events/postgresEvents';
import type { ServerEvent } from './shared/events/ServerEvent';
import type { Stores, Transaction } from './Stores';

// A new connection must prepare its statements again, so idle ones are kept.
const IDLE_CONNECTION_TIMEOUT_MS = 10 * MINUTE_MS;
const HEALTH_QUERY = { text: 'select 1', query_timeout: 5000 };

function throwTransactionControlError(cause: Error): never {
  throw new TransactionControlError(cause);
}

export function createPostgresPersistence(databaseUrl: string): Persistence {
  const connectionConfig = createConnectionConfig(databaseUrl);
  const eventListener = new PostgresEventListener(connectionConfig);
  const pool = new Pool({ ...connectionConfig, idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS });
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
    const client = await pool.connect().catch(throwTransactionControlError);
    const pendingEvents: ServerEvent[] = [];
    try {
      await client.query('begin').catch(throwTransactionControlError);
      const result = await operation({
        ...getClientStores(client),
        publishEvents: events => pendingEvents.push(...events),
      });
      await notifyEvents(client, pendingEvents).catch(throwTransactionControlError);
      await client.query('commit').catch(throwTransactionControlError);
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
    subscribeToEvents: subscriber => eventListener.startListening(subscriber),
    checkHealth: async () => {
      await pool.query(HEALTH_QUERY);
    },
    close: async () => {
      await Promise.all([eventListener.stopListening(), pool.end()]);
    },
  };
}
