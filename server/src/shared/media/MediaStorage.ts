/** Keys are made by the server, start with random hex digits and contain no path separator. */
export interface MediaStorage {
  /** Resolves once the file and its directory entry are flushed. A failed write leaves no file. */
  writeFile(key: string, content: AsyncIterable<Buffer> | Buffer): Promise<void>;
  getFilePath(key: string): string;
  /** An absent file is not an error. */
  removeFile(key: string): Promise<void>;
  /** Records that the files of `key` may have no database row. The marker outlives a crash. */
  addPendingMarker(key: string): Promise<void>;
  removePendingMarker(key: string): Promise<void>;
  listPendingKeys(markedBeforeMs: number): Promise<string[]>;
}
