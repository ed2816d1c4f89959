import { noop } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import {
  buildUploadForm,
  createTestJpeg,
  createTestPdf,
  sendUpload,
} from '../../../../../dev/testing/server/attachmentBuilders';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { countMediaFiles } from '../../../../../dev/testing/server/recordReaders';

async function encodeDocumentUpload(content, overrides = {}) {
  const fields = { updateId: randomUUID(), kind: 'document', ...overrides };
  const encodedForm = new Response(buildUploadForm(fields, content));
  return {
    contentType: encodedForm.headers.get('content-type'),
    body: Buffer.from(await encodedForm.arrayBuffer()),
  };
}

function openUploadRequest({ api }, contentType) {
  return createHttpRequest(`${api.baseUrl}/attachments`, {
    method: 'POST',
    headers: { authorization: `Bearer ${api.accessToken}`, 'content-type': contentType },
  });
}

/** Like a phone's HTTP client, this resolves only after the server has accepted the whole body. */
async function sendWholeBody(user, { contentType, body }) {
  const request = openUploadRequest(user, contentType);
  request.end(body);
  const [[response]] = await Promise.all([once(request, 'response'), once(request, 'finish')]);
  return JSON.parse(Buffer.concat(await response.toArray()).toString());
}

/** Resolves when the next call of the method starts, with the promise that the call returns. */
function waitForStorageCall({ context: { mediaStorage } }, methodName) {
  const method = mediaStorage[methodName];
  return new Promise(resolve => {
    jest.spyOn(mediaStorage, methodName).mockImplementationOnce((...parameters) => {
      const completion = method(...parameters);
      resolve({ completion });
      return completion;
    });
  });
}

function failThumbnailWrites({ context: { mediaStorage } }) {
  const { writeFile } = mediaStorage;
  const fullDiskError = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  return jest
    .spyOn(mediaStorage, 'writeFile')
    .mockImplementation((key, content) =>
      key.endsWith('.thumbnail') ? Promise.reject(fullDiskError) : writeFile(key, content),
    );
}

describe('POST /attachments under faults', () => {
  const createDivision = setUpTestDivisions('memory');

  afterEach(() => jest.restoreAllMocks());

  test('drains a 40 MB body, so that its sender receives file_too_large', async () => {
    const { officer } = await createDivision();
    const upload = await encodeDocumentUpload(createTestPdf(40_000_000));

    expect((await sendWholeBody(officer, upload)).code).toBe('file_too_large');
  });

  test('drains the file after an invalid field, so that its sender receives the error', async () => {
    const { officer } = await createDivision();
    const upload = await encodeDocumentUpload(createTestPdf(10_000_000), { id: 'invalid' });

    expect((await sendWholeBody(officer, upload)).code).toBe('validation_failed');
  });

  test.each([
    ['the fields', 120],
    ["the file's first chunk", 1500],
    ['a later chunk of the file', 100_000],
  ])('reports a body that ends inside %s as checksum_mismatch', async (_position, byteCount) => {
    const { officer } = await createDivision();
    const { contentType, body } = await encodeDocumentUpload(createTestPdf(200_000));

    const error = await sendWholeBody(officer, { contentType, body: body.subarray(0, byteCount) });

    expect(error.code).toBe('checksum_mismatch');
  });

  test('reports a content type without a boundary as validation_failed', async () => {
    const { officer } = await createDivision();
    const { body } = await encodeDocumentUpload(createTestPdf());

    const error = await sendWholeBody(officer, { contentType: 'multipart/form-data', body });

    expect(error.code).toBe('validation_failed');
  });

  test('leaves no file when the sender disconnects during the upload', async () => {
    const { server, officer } = await createDivision();
    const { contentType, body } = await encodeDocumentUpload(createTestPdf(200_000));
    const initialFileCount = await countMediaFiles(server);
    const writeCall = waitForStorageCall(server, 'writeFile');
    const cleanupCall = waitForStorageCall(server, 'removePendingMarker');
    const request = openUploadRequest(officer, contentType).on('error', noop);
    request.write(body.subarray(0, 100_000));
    await writeCall;

    request.destroy();

    await cleanupCall.then(call => call.completion);
    expect(await countMediaFiles(server)).toBe(initialFileCount);
  });

  describe('with a full disk', () => {
    async function uploadToFullDisk() {
      const { server, officer } = await createDivision();
      const fields = { id: randomUUID(), updateId: randomUUID(), kind: 'photo' };
      const content = await createTestJpeg();
      const sendPhoto = () => sendUpload(officer, fields, content);
      const initialFileCount = await countMediaFiles(server);
      const writeSpy = failThumbnailWrites(server);
      const response = await sendPhoto();
      writeSpy.mockRestore();
      const addedFileCount = (await countMediaFiles(server)) - initialFileCount;
      return { response, addedFileCount, sendPhoto };
    }

    test('answers 503 unavailable', async () => {
      const { response } = await uploadToFullDisk();

      expect(response).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    });

    test('leaves no file', async () => {
      expect((await uploadToFullDisk()).addedFileCount).toBe(0);
    });

    test('accepts the same upload once space is available', async () => {
      const { sendPhoto } = await uploadToFullDisk();

      expect((await sendPhoto()).status).toBe(201);
    });
  });
});
