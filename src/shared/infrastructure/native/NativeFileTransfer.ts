import { debounce } from 'es-toolkit/function';
import ReactNativeBlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import type {
  DownloadRequest,
  FileTransfer,
  TransferResponse,
  UploadRequest,
} from '../../application/ports';
import type { NativeFileSystem } from './NativeFileSystem';

// On Android the library sets no timeout for sending a body or for downloading to a file.
const DEFAULT_STALL_TIMEOUT_MS = 60_000;

/** Cancels the request, which rejects it, when `signal` aborts or progress stalls. */
async function runTransfer(
  startRequest: (timeoutMs: number) => StatefulPromise<FetchBlobResponse>,
  { signal, stallTimeoutMs = DEFAULT_STALL_TIMEOUT_MS }: DownloadRequest,
  onUploadProgress?: (sentBytes: number) => void,
): Promise<FetchBlobResponse> {
  if (signal.aborted) {
    throw new Error('signal was aborted before the transfer started');
  }
  const request = startRequest(stallTimeoutMs);
  const cancelRequest = (): void => {
    void request.cancel();
  };
  const restartStallTimer = debounce(cancelRequest, stallTimeoutMs);
  restartStallTimer();
  signal.addEventListener('abort', cancelRequest);
  try {
    return await request.progress(restartStallTimer).uploadProgress(sentBytes => {
      restartStallTimer();
      onUploadProgress?.(sentBytes);
    });
  } finally {
    restartStallTimer.cancel();
    signal.removeEventListener('abort', cancelRequest);
  }
}

export class NativeFileTransfer implements FileTransfer {
  constructor(private readonly fileSystem: NativeFileSystem) {}

  async uploadFile(request: UploadRequest): Promise<TransferResponse> {
    const { url, headers, path, mime, fields, onProgress } = request;
    // Android would send a missing file as an empty part.
    const sizeBytes = await this.fileSystem.getFileSize(path);
    if (sizeBytes === null) {
      throw new Error(`Upload path does not exist: ${path}`);
    }
    const parts = [
      ...Object.entries(fields).map(([name, data]) => ({ name, data })),
      // The library writes `filename` into the part header unescaped, so it is a constant.
      { name: 'file', filename: 'upload', type: mime, data: ReactNativeBlobUtil.wrap(path) },
    ];
    const multipartHeaders = { ...headers, 'Content-Type': 'multipart/form-data' };
    const response = await runTransfer(
      timeout =>
        ReactNativeBlobUtil.config({ timeout }).fetch('POST', url, multipartHeaders, parts),
      request,
      // The library's count includes the multipart framing.
      sentBytes => onProgress?.(Math.min(sentBytes, sizeBytes)),
    );
    return { status: response.info().status, body: await response.text() };
  }

  async downloadFile(request: DownloadRequest): Promise<TransferResponse> {
    const { url, headers, path } = request;
    // The library also writes error responses and partial bodies to its target.
    const temporaryPath = this.fileSystem.createTemporaryPath();
    try {
      const response = await runTransfer(
        timeout =>
          ReactNativeBlobUtil.config({ path: temporaryPath, timeout }).fetch('GET', url, headers),
        request,
      );
      const { status } = response.info();
      if (status < 200 || status >= 300) {
        return { status, body: await ReactNativeBlobUtil.fs.readFile(temporaryPath, 'utf8') };
      }
      await this.fileSystem.moveFile(temporaryPath, path);
      return { status, body: '' };
    } finally {
      await this.fileSystem.removePath(temporaryPath);
    }
  }
}
