import type { UploadRequest } from '../../../application/ports';
import { NativeFileSystem } from '../NativeFileSystem';
import { NativeFileTransfer } from '../NativeFileTransfer';
import { readAllFiles, resetFiles, waitForRequest, writeFile } from './blobUtilMock';

jest.mock('react-native-blob-util', () => jest.requireActual('./blobUtilMock'));

const fileTransfer = new NativeFileTransfer(new NativeFileSystem());

function buildRequest(overrides: Partial<UploadRequest> = {}): UploadRequest {
  return {
    url: 'https://api.test/attachments',
    headers: { Authorization: 'Bearer token' },
    path: '/app/documents/media/a.jpg',
    signal: new AbortController().signal,
    mime: 'image/jpeg',
    fields: { kind: 'photo' },
    ...overrides,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  resetFiles();
});
afterEach(() => jest.useRealTimers());

describe('NativeFileTransfer.uploadFile', () => {
  beforeEach(() => writeFile('/app/documents/media/a.jpg', '0123456789'));

  test('sends the fields before the file part', async () => {
    fileTransfer.uploadFile(buildRequest());
    expect((await waitForRequest()).args).toEqual([
      'POST',
      'https://api.test/attachments',
      { Authorization: 'Bearer token', 'Content-Type': 'multipart/form-data' },
      [
        { name: 'kind', data: 'photo' },
        {
          name: 'file',
          filename: 'upload',
          type: 'image/jpeg',
          data: 'ReactNativeBlobUtil-file:///app/documents/media/a.jpg',
        },
      ],
    ]);
  });

  test.each([201, 401, 503])('resolves a response with status %d', async status => {
    const upload = fileTransfer.uploadFile(buildRequest());
    (await waitForRequest()).sendResponse(status, '{}');
    expect(await upload).toEqual({ status, body: '{}' });
  });

  test('rejects a missing file', async () => {
    await expect(fileTransfer.uploadFile(buildRequest({ path: '/missing' }))).rejects.toThrow(
      'Upload path does not exist: /missing',
    );
  });

  test('caps progress at the file size', async () => {
    const onProgress = jest.fn();
    fileTransfer.uploadFile(buildRequest({ onProgress }));
    const request = await waitForRequest();
    request.reportUploadProgress(4);
    request.reportUploadProgress(310);
    expect(onProgress.mock.calls).toEqual([[4], [10]]);
  });

  test('rejects after 60 s without progress', async () => {
    const upload = fileTransfer.uploadFile(buildRequest());
    await waitForRequest();
    jest.advanceTimersByTime(60_000);
    await expect(upload).rejects.toThrow('canceled');
  });

  test('continues beyond 60 s while progress is reported', async () => {
    const upload = fileTransfer.uploadFile(buildRequest());
    const request = await waitForRequest();
    jest.advanceTimersByTime(59_000);
    request.reportUploadProgress(4);
    jest.advanceTimersByTime(59_000);
    request.sendResponse(201, '{}');
    expect((await upload).status).toBe(201);
  });

  test('rejects when the signal aborts', async () => {
    const controller = new AbortController();
    const upload = fileTransfer.uploadFile(buildRequest({ signal: controller.signal }));
    await waitForRequest();
    controller.abort();
    await expect(upload).rejects.toThrow('canceled');
  });

  test('rejects when the signal is already aborted', async () => {
    const upload = fileTransfer.uploadFile(buildRequest({ signal: AbortSignal.abort() }));
    await expect(upload).rejects.toThrow('signal was aborted before the transfer started');
  });
});

describe('NativeFileTransfer.downloadFile', () => {
  test('stores a 200 response at the path', async () => {
    const download = fileTransfer.downloadFile(buildRequest());
    (await waitForRequest()).sendResponse(200, 'photo');
    expect(await download).toEqual({ status: 200, body: '' });
    expect(readAllFiles()).toEqual({ '/app/documents/media/a.jpg': 'photo' });
  });

  test('resolves the body of a 404 response without storing it', async () => {
    const download = fileTransfer.downloadFile(buildRequest());
    (await waitForRequest()).sendResponse(404, '{"code":"not_found"}');
    expect(await download).toEqual({ status: 404, body: '{"code":"not_found"}' });
    expect(readAllFiles()).toEqual({});
  });

  test('leaves no partial file after a dropped connection', async () => {
    const download = fileTransfer.downloadFile(buildRequest());
    const request = await waitForRequest();
    request.reportDownloadProgress(3);
    request.dropConnection();
    await expect(download).rejects.toThrow('Connection reset');
    expect(readAllFiles()).toEqual({});
  });

  test('continues beyond 60 s with a longer stallTimeoutMs', async () => {
    const download = fileTransfer.downloadFile(buildRequest({ stallTimeoutMs: 300_000 }));
    const request = await waitForRequest();
    jest.advanceTimersByTime(299_000);
    request.sendResponse(200, 'report');
    expect((await download).status).toBe(200);
  });

  test("passes stallTimeoutMs as the library's timeout", async () => {
    fileTransfer.downloadFile(buildRequest({ stallTimeoutMs: 300_000 }));
    expect((await waitForRequest()).config.timeout).toBe(300_000);
  });

  test('rejects when the body stalls for 60 s', async () => {
    const download = fileTransfer.downloadFile(buildRequest());
    (await waitForRequest()).reportDownloadProgress(3);
    jest.advanceTimersByTime(60_000);
    await expect(download).rejects.toThrow('canceled');
  });
});
