import type {
  DownloadRequest,
  FileTransfer,
  TransferResponse,
  UploadRequest,
} from '../../src/shared/application/ports';
import type { Fetch } from './FakeNetwork';
import type { InMemoryFileSystem } from './InMemoryFileSystem';

const DEFAULT_STALL_TIMEOUT_MS = 60_000;

function createTransferSignal(request: DownloadRequest): AbortSignal {
  const { signal, stallTimeoutMs = DEFAULT_STALL_TIMEOUT_MS } = request;
  return AbortSignal.any([signal, AbortSignal.timeout(stallTimeoutMs)]);
}

export class FakeFileTransfer implements FileTransfer {
  constructor(
    private readonly sendRequest: Fetch,
    private readonly fileSystem: InMemoryFileSystem,
  ) {}

  async uploadFile(request: UploadRequest): Promise<TransferResponse> {
    const bytes = this.fileSystem.readFile(request.path);
    const body = new FormData();
    Object.entries(request.fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', new Blob([bytes], { type: request.mime }), 'file');
    // fetch reports no upload progress, so a pending upload counts as half sent.
    request.onProgress?.(Math.floor(bytes.length / 2));
    const response = await this.sendRequest(request.url, {
      method: 'POST',
      headers: request.headers,
      body,
      signal: createTransferSignal(request),
    });
    request.onProgress?.(bytes.length);
    return { status: response.status, body: await response.text() };
  }

  async downloadFile(request: DownloadRequest): Promise<TransferResponse> {
    const { url, headers, path } = request;
    const response = await this.sendRequest(url, {
      headers,
      signal: createTransferSignal(request),
    });
    if (!response.ok) {
      return { status: response.status, body: await response.text() };
    }
    await this.fileSystem.writeFile(path, new Uint8Array(await response.arrayBuffer()));
    return { status: response.status, body: '' };
  }
}
