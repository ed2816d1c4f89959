import { Client, escapeIdentifier } from 'pg';
import { migrateDatabase } from '../../server/src/shared/database/migrateDatabase';

async function runQuery(databaseUrl: string, query: string, values?: string[]): Promise<unknown[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} ` +
        `(${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  const { rows } = await client.query(query, values).finally(() => client.end());
  return rows;
}

async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const databaseName = URL.parse(databaseUrl)?.pathname.slice(1);
  if (!databaseName) {
    throw new Error('DATABASE_URL must have the form postgres://user:password@host:port/database.');
  }
  const maintenanceUrl = Object.assign(new URL(databaseUrl), { pathname: 'postgres' }).href;
  const query = 'select from pg_database where datname = $1';
  const databaseRows = await runQuery(maintenanceUrl, query, [databaseName]);
  if (databaseRows.length === 0) {
    await runQuery(
      maintenanceUrl,
      `create database ${escapeIdentifier(databaseName)} encoding 'UTF8' template template0`,
    );
  }
}

/** Creates the database if it is absent, and migrates it. */
export async function prepareDevDatabase(databaseUrl: string): Promise<{ hasUsers: boolean }> {
  await createDatabaseIfAbsent(databaseUrl);
  await migrateDatabase(databaseUrl);
  const userRows = await runQuery(databaseUrl, 'select from users limit 1');
  return { hasUsers: userRows.length > 0 };
}
