import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  createTestJpeg,
  createTestPdf,
  sendUpload,
} from '../../../../../dev/testing/server/attachmentBuilders';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { countMediaFiles } from '../../../../../dev/testing/server/recordReaders';

function createGreyImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } });
}

async function createTruncatedJpeg() {
  const jpeg = await createTestJpeg(800, 600);
  return jpeg.subarray(0, Math.floor(jpeg.length * 0.95));
}

async function createCorruptJpeg() {
  const jpeg = await createTestJpeg(800, 600);
  return Buffer.concat([jpeg.subarray(0, 20_000), jpeg.subarray(60_000)]);
}

describe('POST /attachments file checks', () => {
  const createDivision = setUpTestDivisions('memory');

  async function uploadFile(kind, content, fields = {}) {
    const { officer } = await createDivision();
    return sendUpload(officer, { updateId: randomUUID(), kind, ...fields }, content);
  }

  test('accepts a PDF of exactly 10,485,760 bytes', async () => {
    const response = await uploadFile('document', createTestPdf(10_485_760));

    expect(response).toMatchObject({ status: 201, body: { sizeBytes: 10_485_760 } });
  });

  test('rejects a PDF of 10,485,761 bytes as file_too_large', async () => {
    const response = await uploadFile('document', createTestPdf(10_485_761));

    expect(response).toMatchObject({ status: 413, body: { code: 'file_too_large' } });
  });

  test('rejects a JPEG of 10,485,761 bytes as file_too_large', async () => {
    const response = await uploadFile('photo', Buffer.concat([await createTestJpeg()], 10_485_761));

    expect(response).toMatchObject({ status: 413, body: { code: 'file_too_large' } });
  });

  test('accepts a JPEG of exactly 50 megapixels', async () => {
    const content = await createGreyImage(10_000, 5000).jpeg().toBuffer();

    expect((await uploadFile('photo', content)).status).toBe(201);
  });

  test('rejects a JPEG above 50 megapixels and names its dimensions', async () => {
    const content = await createGreyImage(10_001, 5000).jpeg().toBuffer();

    expect((await uploadFile('photo', content)).body).toEqual({
      code: 'file_too_large',
      message: 'file has 10001x5000 pixels, more than 50000000',
    });
  });

  test.each([
    ['a PNG named .jpg', 'photo', () => createGreyImage(8, 8).png().toBuffer()],
    ['an SVG named .jpg', 'photo', () => Buffer.from('<svg width="8" height="8"/>')],
    ['a PDF sent as a photo', 'photo', createTestPdf],
    ['a JPEG signature without an image', 'photo', () => Buffer.from('ffd8ffe00010', 'hex')],
    ['a truncated JPEG', 'photo', createTruncatedJpeg],
    ['a JPEG with a gap in its data', 'photo', createCorruptJpeg],
    ['a JPEG sent as a document', 'document', createTestJpeg],
    ['an HTML page named .pdf', 'document', () => Buffer.from('<html>%PDF-1.4</html>')],
    ['an empty file', 'document', () => Buffer.alloc(0)],
  ])('rejects %s as unsupported_file_type', async (_condition, kind, createContent) => {
    const response = await uploadFile(kind, await createContent());

    expect(response).toMatchObject({ status: 415, body: { code: 'unsupported_file_type' } });
  });

  test('accepts a sha256 in upper case', async () => {
    const sha256 = 'E16FA5D9B51928755DB85B917F0297BABAF22C7A47E97D9212ADAB56E61BA04E';

    expect((await uploadFile('document', Buffer.from('%PDF-1.4'), { sha256 })).status).toBe(201);
  });

  test('reports a JPEG damaged in transit as checksum_mismatch', async () => {
    const fields = { sha256: '0'.repeat(64) };

    const response = await uploadFile('photo', await createTruncatedJpeg(), fields);

    expect(response).toMatchObject({ status: 400, body: { code: 'checksum_mismatch' } });
  });

  test.each([
    ['an oversized file', 'document', () => createTestPdf(10_485_761)],
    ['a truncated JPEG', 'photo', createTruncatedJpeg],
  ])('stores no file after rejecting %s', async (_condition, kind, createContent) => {
    const { server } = await createDivision();
    const initialFileCount = await countMediaFiles(server);

    await uploadFile(kind, await createContent());

    expect(await countMediaFiles(server)).toBe(initialFileCount);
  });
});
