export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** The local file to write or, for an upload, to read. */
  path: string;
  signal: AbortSignal;
  /** Replaces the adapter's default, for a response that takes long to generate. */
  stallTimeoutMs?: number;
}

export interface UploadRequest extends DownloadRequest {
  mime: string;
  /** Multipart fields, sent in order before the part named `file`. */
  fields: Record<string, string>;
  /** `sentBytes` never exceeds the size of the file. */
  onProgress?: (sentBytes: number) => void;
}

export interface TransferResponse {
  status: number;
  /** Empty for a successful download. */
  body: string;
}

/** Every HTTP status resolves. A network failure, a stall, an abort or a missing source file rejects. */
export interface FileTransfer {
  uploadFile(request: UploadRequest): Promise<TransferResponse>;
  /** Creates `path`, with its parent directories, only after a complete 2xx response. */
  downloadFile(request: DownloadRequest): Promise<TransferResponse>;
}
