import { ApiError, MAX_PHOTO_PIXELS } from '@kosmark/domain';
import sharp from 'sharp';

const MAX_THUMBNAIL_BYTES = 25_000;
const MAX_THUMBNAIL_SIDE_PX = 400;
const THUMBNAIL_QUALITY = 60;
const SIDE_REDUCTION_FACTOR = 0.75;

// Each photo is decoded once, so the cache would only hold memory and open files.
sharp.cache(false);

function throwDecodeError(): never {
  throw new ApiError('unsupported_file_type', 'file is a truncated or corrupt JPEG');
}

async function encodeThumbnail(photoPath: string, sidePx: number): Promise<Buffer> {
  const thumbnail = await sharp(photoPath, { autoOrient: true, limitInputPixels: MAX_PHOTO_PIXELS })
    .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer();
  return thumbnail.length < MAX_THUMBNAIL_BYTES
    ? thumbnail
    : encodeThumbnail(photoPath, Math.round(sidePx * SIDE_REDUCTION_FACTOR));
}

async function throwPhotoError(photoPath: string): Promise<never> {
  const { width, height } = await sharp(photoPath, { limitInputPixels: false })
    .metadata()
    .catch(throwDecodeError);
  if (width * height > MAX_PHOTO_PIXELS) {
    const message = `file has ${width}x${height} pixels, more than ${MAX_PHOTO_PIXELS}`;
    throw new ApiError('file_too_large', message);
  }
  throwDecodeError();
}

/** Also validates the photo: its size from the header, and its data by decoding all of it. */
export function createThumbnail(photoPath: string): Promise<Buffer> {
  return encodeThumbnail(photoPath, MAX_THUMBNAIL_SIDE_PX).catch(() => throwPhotoError(photoPath));
}
