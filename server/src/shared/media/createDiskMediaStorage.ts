import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStorage } from './MediaStorage';

export function createDiskMediaStorage(mediaDirectory: string): MediaStorage {
  const getFilePath = (key: string): string => path.join(mediaDirectory, key);
  const removeFile = (key: string): Promise<void> => rm(getFilePath(key), { force: true });

  return {
    getFilePath,
    removeFile,
    async writeFile(key, content) {
      try {
        await writeFile(getFilePath(key), content, { flush: true });
      } catch (error) {
        await removeFile(key);
        throw error;
      }
    },
  };
}
