import { randomBytes } from 'node:crypto';
import { runWithClient } from '../../../server/src/shared/database/connection';
import { migrateDatabase } from '../../../server/src/shared/database/migrateDatabase';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';

export interface TestDatabase {
  url: string;
  runQuery(text: string, values?: unknown[]): Promise<Record<string, unknown>[]>;
  /** Terminates every connection to this database. */
  terminateConnections(): Promise<void>;
  setAcceptingConnections(isAccepting: boolean): Promise<void>;
  dropDatabase(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runQuery(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Record<string, unknown>[]> {
  const { rows } = await runWithClient(url, client =>
    client.query<Record<string, unknown>>(text, values),
  );
  return rows;
}

/** Creates a database with a random name, on the server of `DATABASE_URL`. */
export async function createEmptyDatabase(): Promise<TestDatabase> {
  const databaseName = `kosmark_test_${randomBytes(8).toString('hex')}`;
  const maintenanceUrl = getDatabaseUrl('postgres');
  const url = getDatabaseUrl(databaseName);
  await runQuery(
    maintenanceUrl,
    `create database ${databaseName} encoding 'UTF8' template template0`,
  );
  return {
    url,
    runQuery: (text, values) => runQuery(url, text, values),
    terminateConnections: async () => {
      await runQuery(
        maintenanceUrl,
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
        [databaseName],
      );
    },
    setAcceptingConnections: async isAccepting => {
      await runQuery(
        maintenanceUrl,
        `alter database ${databaseName} allow_connections ${isAccepting}`,
      );
    },
    dropDatabase: async () => {
      await runQuery(maintenanceUrl, `drop database ${databaseName} with (force)`);
    },
  };
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.url);
  return database;
}
