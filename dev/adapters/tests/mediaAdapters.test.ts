import sharp from 'sharp';
import { FakeDevice } from '../FakeDevice';
import { NODE_TRANSPORT } from '../nodeTransport';
import { createSampleJpeg } from '../sampleFiles';

let device: FakeDevice;

beforeEach(() => {
  device = new FakeDevice({ transport: NODE_TRANSPORT });
});

describe('FakeCamera', () => {
  test('takePhoto writes a decodable JPEG', async () => {
    const path = await device.camera.takePhoto();

    const { info } = await sharp(device.fileSystem.readFile(path!)).toBuffer({
      resolveWithObject: true,
    });
    expect(info).toMatchObject({ format: 'jpeg', width: 8, height: 8 });
  });

  test('takePhoto rejects without the camera permission', async () => {
    device.permissions.setStatus('camera', 'denied');

    await expect(device.camera.takePhoto()).rejects.toThrow('camera permission is "denied"');
  });

  test('takePhoto resolves null for an enqueued cancellation', async () => {
    device.camera.enqueueResult([]);

    expect(await device.camera.takePhoto()).toBeNull();
  });

  test('pickPhotos resolves at most maxCount paths', async () => {
    device.camera.enqueueResult([createSampleJpeg(), createSampleJpeg(), createSampleJpeg()]);

    expect((await device.camera.pickPhotos(2)).paths).toHaveLength(2);
  });
});

describe('FakeDocumentPicker', () => {
  test('pickDocument writes a file with the PDF signature', async () => {
    const document = await device.documentPicker.pickDocument('pdf');

    expect(await device.fileSystem.readFileHeader(document!.path, 5)).toBe('%PDF-');
  });

  test('pickDocument resolves null for an enqueued cancellation', async () => {
    device.documentPicker.enqueueResult(null);

    expect(await device.documentPicker.pickDocument('pdf')).toBeNull();
  });
});

describe('FakeSharing', () => {
  test('shareFile rejects a missing file', async () => {
    const file = { path: '/absent', fileName: 'Order.pdf', mime: 'application/pdf' };

    await expect(device.sharing.shareFile(file)).rejects.toThrow('ENOENT');
  });
});
