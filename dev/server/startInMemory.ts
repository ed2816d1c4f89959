import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runCommand } from '../../server/src/shared/commands';
import { createDiskMediaStorage } from '../../server/src/shared/media/createDiskMediaStorage';
import { startDevServers } from './startDevServers';
import { createInMemoryPersistence } from './stores/createInMemoryPersistence';

const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'kosmark-media-'));
process.on('exit', () => rmSync(mediaDirectory, { recursive: true, force: true }));
// The default handling of a signal skips the `exit` event.
process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());

runCommand(() =>
  startDevServers({
    persistence: createInMemoryPersistence(),
    mediaStorage: createDiskMediaStorage(mediaDirectory),
    hasUsers: false,
  }),
);
