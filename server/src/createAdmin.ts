import promptPassword from '@inquirer/password';
import { createUserSchema, resetPasswordSchema } from '@kosmark/domain';
import { parseArgs } from 'node:util';
import { createPostgresPersistence } from './createPostgresPersistence';
import { bootstrapAdmin } from './features/users';
import { attributeFailure, runCommand } from './shared/commands';
import { databaseConfigSchema, readConfig } from './shared/config';
import { assertDatabaseMigrated } from './shared/database/migrateDatabase';
import { parseInput } from './shared/errors/validation';

async function readPassword(): Promise<string> {
  if (process.env.ADMIN_PASSWORD) {
    return process.env.ADMIN_PASSWORD;
  }
  if (!process.stdin.isTTY) {
    throw new Error('ADMIN_PASSWORD is not set, and standard input is not a terminal');
  }
  const password = await promptPassword({ message: 'Password:' });
  if ((await promptPassword({ message: 'Repeat the password:' })) !== password) {
    throw new Error('The two passwords differ');
  }
  return password;
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { name: { type: 'string' }, email: { type: 'string' } },
  });
  const identity = parseInput(createUserSchema.pick({ name: true, email: true }), values);
  const config = readConfig(databaseConfigSchema, process.env);
  await attributeFailure('DATABASE_URL', assertDatabaseMigrated(config.DATABASE_URL));
  const { password } = parseInput(resetPasswordSchema, { password: await readPassword() });

  const persistence = createPostgresPersistence(config.DATABASE_URL);
  await bootstrapAdmin(persistence, { ...identity, password }, new Date().toISOString());
  await persistence.close();
  console.log(`Created the administrator ${identity.email}.`);
});
