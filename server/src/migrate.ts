import { attributeFailure, runCommand } from './shared/commands';
import { databaseConfigSchema, readConfig } from './shared/config';
import { migrateDatabase } from './shared/database/migrateDatabase';

runCommand(async () => {
  const config = readConfig(databaseConfigSchema, process.env);
  await attributeFailure('DATABASE_URL', migrateDatabase(config.DATABASE_URL));
  console.log('The database has every migration.');
});
