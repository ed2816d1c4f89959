import { Platform } from 'react-native';
import ReactNativeBlobUtil, { type ReactNativeBlobUtilStat } from 'react-native-blob-util';
import { v4 as createId } from 'uuid';
import type { FileEntry, FileSystem } from '../../application/ports';
import { convertPathToUri } from './fileUris';

const { fs } = ReactNativeBlobUtil;

// Both pickers, the resizer and `createTemporaryPath` put a UUID in the names of their output.
const TEMPORARY_NAME_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;
// A newer file can belong to a download in progress or to an app that it was shared with.
const TEMPORARY_FILE_RETENTION_MS = 3_600_000;

function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

async function readDirectory(directory: string): Promise<ReactNativeBlobUtilStat[]> {
  if (!(await fs.isDir(directory))) {
    return [];
  }
  // Android returns null for an entry that is removed during the listing.
  return (await fs.lstat(directory)).filter(Boolean);
}

async function createDirectory(directory: string): Promise<void> {
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // `mkdir` rejects an existing directory, and checking first would race with concurrent calls.
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  }
  if (Platform.OS === 'ios') {
    await ReactNativeBlobUtil.ios.excludeFromBackupKey(directory);
  }
}

export class NativeFileSystem implements FileSystem {
  readonly documentDirectory = fs.dirs.DocumentDir;
  readonly cacheDirectory = fs.dirs.CacheDir;

  /** Returns an unused path that `removeTemporaryFiles` covers. */
  createTemporaryPath(): string {
    return `${this.cacheDirectory}/${createId()}`;
  }

  async getFileSize(path: string): Promise<number | null> {
    return (await fs.exists(path)) ? (await fs.stat(path)).size : null;
  }

  async listFiles(directory: string): Promise<FileEntry[]> {
    const entries = await readDirectory(directory);
    // `lstat` returns numbers as strings, contrary to its type.
    return entries
      .filter(entry => entry.type === 'file')
      .map(entry => ({
        path: entry.path,
        sizeBytes: Number(entry.size),
        modifiedTime: Number(entry.lastModified),
      }));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.prepareDestination(sourcePath, destinationPath);
    await fs.mv(sourcePath, destinationPath);
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.prepareDestination(sourcePath, destinationPath);
    await fs.cp(sourcePath, destinationPath);
  }

  async removePath(path: string): Promise<void> {
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  }

  computeSha256(path: string): Promise<string> {
    return fs.hash(path, 'sha256');
  }

  async readFileHeader(path: string, byteCount: number): Promise<string> {
    const headerPath = this.createTemporaryPath();
    try {
      await fs.slice(path, headerPath, 0, byteCount);
      return ReactNativeBlobUtil.base64.decode(await fs.readFile(headerPath, 'base64'));
    } finally {
      await this.removePath(headerPath);
    }
  }

  getFileUri(path: string): string {
    return convertPathToUri(path);
  }

  async removeTemporaryFiles(): Promise<void> {
    const entries = await readDirectory(this.cacheDirectory);
    if (Platform.OS === 'ios') {
      // The image picker writes to NSTemporaryDirectory, for which `fs.dirs` has no entry.
      entries.push(...(await readDirectory(`${getParentDirectory(this.documentDirectory)}/tmp`)));
    }
    const cutoffTime = Date.now() - TEMPORARY_FILE_RETENTION_MS;
    const expiredEntries = entries.filter(
      ({ filename, lastModified }) =>
        TEMPORARY_NAME_PATTERN.test(filename) && Number(lastModified) < cutoffTime,
    );
    await Promise.all(expiredEntries.map(entry => this.removePath(entry.path)));
  }

  // iOS rejects an existing destination. The source is checked first, so that repeating a
  // completed move cannot delete the only copy.
  private async prepareDestination(sourcePath: string, destinationPath: string): Promise<void> {
    if (!(await fs.exists(sourcePath))) {
      throw new Error(`sourcePath does not exist: ${sourcePath}`);
    }
    await createDirectory(getParentDirectory(destinationPath));
    await this.removePath(destinationPath);
  }
}
