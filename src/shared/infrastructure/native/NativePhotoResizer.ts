import ImageResizer from '@bam.tech/react-native-image-resizer';
import type { PhotoResizer, ResizeOptions } from '../../application/ports';
import { convertPathToUri } from './fileUris';

// The library applies the EXIF orientation before this rotation.
const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const SHOULD_KEEP_METADATA = false;

export class NativePhotoResizer implements PhotoResizer {
  async resizeToJpeg(
    sourcePath: string,
    { maxDimensionPx, quality }: ResizeOptions,
  ): Promise<string> {
    const { path } = await ImageResizer.createResizedImage(
      convertPathToUri(sourcePath),
      maxDimensionPx,
      maxDimensionPx,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      SHOULD_KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return path;
  }
}
