import { mkdir } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';
import { createPostgresPersistence } from '../../server/src/createPostgresPersistence';
import { runCommand } from '../../server/src/shared/commands';
import { createDiskMediaStorage } from '../../server/src/shared/media/createDiskMediaStorage';
import { prepareDevDatabase } from './prepareDevDatabase';
import { startDevServers } from './startDevServers';

const {
  DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/kosmark_dev',
  // Outside the repository, because the database that refers to these files outlives a clone.
  MEDIA_DIRECTORY = path.join(homedir(), '.kosmark', 'dev-media'),
} = process.env;

async function startOnPostgres(): Promise<void> {
  const { hasUsers } = await prepareDevDatabase(DATABASE_URL);
  await mkdir(MEDIA_DIRECTORY, { recursive: true });
  await startDevServers({
    persistence: createPostgresPersistence(DATABASE_URL),
    mediaStorage: createDiskMediaStorage(MEDIA_DIRECTORY),
    hasUsers,
  });
}

runCommand(startOnPostgres);
