import type { FileOutline, ImportSettings, RegisterRow } from '@kosmark/domain';

export interface ImportTask {
  content: Uint8Array;
  settings?: ImportSettings;
}

export interface ParsedFile extends FileOutline {
  /** Empty for a task without `settings`. */
  rows: RegisterRow[];
}

/** Runs on a worker thread. Rejects with `ApiError` when the file is refused. */
export type FileParser = (task: ImportTask) => Promise<ParsedFile>;

export interface RegisterUpload extends Required<ImportTask> {
  fileName: string;
}
