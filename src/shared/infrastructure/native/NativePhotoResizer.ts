import ImageResizer from '@bam.tech/react-native-image-resizer';
import type { PhotoResizer, ResizeOptions } from '../../application/ports';
import { convertPathToUri } from './fileUris';

export class NativePhotoResizer implements PhotoResizer {
  async resizeToJpeg(
    sourcePath: string,
    { maxDimensionPx, quality }: ResizeOptions,
  ): Promise<string> {
    // The library applies the EXIF orientation before this rotation.
    const rotationDegrees = 0;
    const outputDirectory = null;
    const shouldKeepMetadata = false;
    const { path } = await ImageResizer.createResizedImage(
      convertPathToUri(sourcePath),
      maxDimensionPx,
      maxDimensionPx,
      'JPEG',
      quality,
      rotationDegrees,
      outputDirectory,
      shouldKeepMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return path;
  }
}
