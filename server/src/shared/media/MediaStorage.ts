import type { Readable } from 'node:stream';

/** Keys are made by the server and never contain a path separator. */
export interface MediaStorage {
  /** Resolves once the file is flushed to disk. A failed write leaves no file. */
  writeFile(key: string, content: Readable | Buffer): Promise<void>;
  getFilePath(key: string): string;
  /** An absent file is not an error. */
  removeFile(key: string): Promise<void>;
}
