export interface FileEntry {
  path: string;
  sizeBytes: number;
  /** Milliseconds since the Unix epoch. */
  modifiedTime: number;
}

/** Paths are absolute and decoded, without a URI scheme. */
export interface FileSystem {
  /** Durable. iOS changes this path on app updates, so persist only paths relative to it. */
  readonly documentDirectory: string;
  /** The operating system can purge it at any time. */
  readonly cacheDirectory: string;
  /** Resolves null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Lists the files directly in `directory`; none when it does not exist. */
  listFiles(directory: string): Promise<FileEntry[]>;
  /** Creates parent directories and replaces an existing destination. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Creates parent directories and replaces an existing destination. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. An absent path is not an error. */
  removePath(path: string): Promise<void>;
  /** Resolves the digest in lowercase hexadecimal. */
  computeSha256(path: string): Promise<string>;
  /** Resolves the first `byteCount` bytes as a Latin-1 string. */
  readFileHeader(path: string, byteCount: number): Promise<string>;
  /** Returns the URI that `Image` and `PdfView` load. */
  getFileUri(path: string): string;
  /** Removes the expired temporary files of the pickers, the resizer and sharing. */
  removeTemporaryFiles(): Promise<void>;
}
