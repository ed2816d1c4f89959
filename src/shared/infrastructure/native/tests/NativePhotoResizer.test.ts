import ImageResizer from '@bam.tech/react-native-image-resizer';
import { NativePhotoResizer } from '../NativePhotoResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({ path: '/cache/b.JPEG', uri: 'file:///cache/b.JPEG' })),
}));

function resizePhoto() {
  return new NativePhotoResizer().resizeToJpeg('/cache/a 1.png', {
    maxDimensionPx: 1600,
    quality: 70,
  });
}

describe('NativePhotoResizer', () => {
  test('requests a JPEG without rotation, metadata or upscaling', async () => {
    await resizePhoto();
    expect(ImageResizer.createResizedImage).toHaveBeenLastCalledWith(
      'file:///cache/a%201.png',
      1600,
      1600,
      'JPEG',
      70,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  });

  test('resolves the output path without a scheme', async () => {
    expect(await resizePhoto()).toBe('/cache/b.JPEG');
  });

  test('rejects when the source cannot be decoded', async () => {
    jest.mocked(ImageResizer.createResizedImage).mockRejectedValueOnce(new Error('Decode error'));
    await expect(resizePhoto()).rejects.toThrow('Decode error');
  });
});
