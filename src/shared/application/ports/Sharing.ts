export interface SharedFile {
  path: string;
  /** The name that the recipient sees. The adapter replaces characters that are invalid in a path. */
  fileName: string;
  mime: string;
}

export interface Sharing {
  /** Opens the system share sheet. Cancelling resolves. */
  shareFile(file: SharedFile): Promise<void>;
}
