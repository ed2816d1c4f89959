import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Client } from 'pg';
import { MIGRATIONS_DIRECTORY } from '../../migrationsDirectory';
import { createDatabase, runWithClient } from './connection';

const MIGRATION_CONFIG = { migrationsFolder: MIGRATIONS_DIRECTORY };
const MIGRATIONS_TABLE = 'drizzle.__drizzle_migrations';

async function countAppliedMigrations(client: Client): Promise<number> {
  const tables = await client.query('select where to_regclass($1) is not null', [MIGRATIONS_TABLE]);
  if (tables.rows.length === 0) {
    return 0;
  }
  return (await client.query(`select id from ${MIGRATIONS_TABLE}`)).rows.length;
}

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithClient(databaseUrl, async client => {
    // Serialises concurrent migrations. The lock is released with the connection.
    await client.query('select pg_advisory_lock(hashtext($1))', [MIGRATIONS_TABLE]);
    await migrate(createDatabase(client), MIGRATION_CONFIG);
  });
}

export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const appliedCount = await runWithClient(databaseUrl, countAppliedMigrations);
  const requiredCount = readMigrationFiles(MIGRATION_CONFIG).length;
  if (appliedCount < requiredCount) {
    throw new Error(
      `the database has ${appliedCount} of ${requiredCount} migrations; run npm run db:migrate`,
    );
  }
}
