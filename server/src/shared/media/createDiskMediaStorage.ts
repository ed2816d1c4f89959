import { statSync } from 'node:fs';
import { mkdir, open, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStorage } from './MediaStorage';

/** Two hex digits spread the files over 256 subdirectories. */
const SUBDIRECTORY_NAME_LENGTH = 2;

async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function writeFlushedFile(
  filePath: string,
  content: AsyncIterable<Buffer> | Buffer,
): Promise<void> {
  const directory = path.dirname(filePath);
  const createdDirectory = await mkdir(directory, { recursive: true });
  if (createdDirectory) {
    await flushDirectory(path.dirname(directory));
  }
  try {
    await writeFile(filePath, content, { flush: true });
    await flushDirectory(directory);
  } catch (error) {
    await rm(filePath, { force: true });
    throw error;
  }
}

async function writeEmptyFile(filePath: string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, '');
}

export function createDiskMediaStorage(mediaDirectory: string): MediaStorage {
  const markerDirectory = path.join(mediaDirectory, 'pending');
  const getMarkerPath = (key: string): string => path.join(markerDirectory, key);
  const getFilePath = (key: string): string =>
    path.join(mediaDirectory, key.slice(0, SUBDIRECTORY_NAME_LENGTH), key);

  return {
    getFilePath,
    writeFile: (key, content) => writeFlushedFile(getFilePath(key), content),
    removeFile: key => rm(getFilePath(key), { force: true }),
    addPendingMarker: key => writeEmptyFile(getMarkerPath(key)),
    removePendingMarker: key => rm(getMarkerPath(key), { force: true }),

    async listPendingKeys(markedBeforeMs) {
      await mkdir(markerDirectory, { recursive: true });
      const keys = await readdir(markerDirectory);
      return keys.filter(key => {
        // An upload in progress can remove its marker after `readdir`.
        const stats = statSync(getMarkerPath(key), { throwIfNoEntry: false });
        return stats !== undefined && stats.mtimeMs < markedBeforeMs;
      });
    },
  };
}
