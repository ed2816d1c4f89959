import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Client, Pool, PoolClient } from 'pg';

export type Database = NodePgDatabase;

export function createDatabase(client: Client | Pool | PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}
