import type { FileEntry, FileSystem } from '../../src/shared/application/ports';
import { RecordTable } from './RecordTable';

const TEMPORARY_DIRECTORY = '/device/tmp';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface StoredFile {
  bytes: Bytes;
  modifiedTime: number;
}

export class InMemoryFileSystem extends RecordTable<StoredFile> implements FileSystem {
  readonly documentDirectory = '/device/documents';
  readonly cacheDirectory = '/device/cache';

  constructor(private readonly getTime: () => number = Date.now) {
    super();
  }

  async getFileSize(path: string): Promise<number | null> {
    return this.readRecords().get(path)?.bytes.length ?? null;
  }

  async listFiles(directory: string): Promise<FileEntry[]> {
    return [...this.readRecords()]
      .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
      .map(([path, { bytes, modifiedTime }]) => ({ path, sizeBytes: bytes.length, modifiedTime }));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.copyFile(sourcePath, destinationPath);
    await this.removeRecords([sourcePath]);
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.writeFile(destinationPath, this.readFile(sourcePath));
  }

  removePath(path: string): Promise<void> {
    return this.removeRecords([path, ...this.listDescendantPaths(path)]);
  }

  async computeSha256(path: string): Promise<string> {
    const digest = await crypto.subtle.digest('SHA-256', this.readFile(path));
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
  }

  async readFileHeader(path: string, byteCount: number): Promise<string> {
    return String.fromCharCode(...this.readFile(path).subarray(0, byteCount));
  }

  getFileUri(path: string): string {
    return `file://${encodeURI(path)}`;
  }

  removeTemporaryFiles(): Promise<void> {
    return this.removePath(TEMPORARY_DIRECTORY);
  }

  listDescendantPaths(directory: string): string[] {
    return [...this.records.keys()].filter(path => path.startsWith(`${directory}/`));
  }

  readFile(path: string): Bytes {
    const file = this.readRecords().get(path);
    if (!file) {
      throw new Error(`ENOENT: no file at path "${path}"`);
    }
    return file.bytes;
  }

  writeFile(path: string, bytes: Bytes): Promise<void> {
    return this.writeRecords([[path, { bytes, modifiedTime: this.getTime() }]]);
  }

  /** Resolves the path of the new file. */
  async writeTemporaryFile(bytes: Bytes): Promise<string> {
    const path = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}`;
    await this.writeFile(path, bytes);
    return path;
  }
}
