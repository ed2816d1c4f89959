import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Client, type ClientConfig, type Pool, type PoolClient } from 'pg';

const CONNECTION_TIMEOUT_MS = 20_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export type Database = NodePgDatabase;

export function createConnectionConfig(databaseUrl: string): ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // The LISTEN connection sends nothing, so only keep-alive probes detect that it is lost.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  };
}

export function createDatabase(client: Client | Pool | PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/** Opens a connection for `operation` only. */
export async function runWithClient<Result>(
  databaseUrl: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client(createConnectionConfig(databaseUrl));
  await client.connect();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}
