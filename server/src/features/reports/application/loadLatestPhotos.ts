import { MAX_PHOTO_COUNT } from '@kosmark/domain';
import { keyBy } from 'es-toolkit';
import sharp from 'sharp';
import type { ServerContext } from '../../../Context';
import type { ReportPhoto } from './ReportTask';

const PRINT_SIZE = { width: 880, height: 660 };
const PRINT_QUALITY = 70;

function readPrintImage(filePath: string): Promise<Buffer> {
  // `contain` pads the photo, because cropping would remove evidence.
  return sharp(filePath)
    .autoOrient()
    .resize({ ...PRINT_SIZE, fit: 'contain', background: 'whitesmoke' })
    .jpeg({ quality: PRINT_QUALITY })
    .toBuffer();
}

/** Loads up to `MAX_PHOTO_COUNT` photos of approved updates, newest capture first. */
export async function loadLatestPhotos(
  { stores, mediaStorage }: ServerContext,
  projectId: string,
): Promise<ReportPhoto[]> {
  const updates = await stores.updates.listUpdates({ projectId, state: 'approved' }, 'descending', {
    after: null,
    limit: MAX_PHOTO_COUNT,
  });
  const attachments = await stores.attachments.listAttachmentsByIds(
    updates.flatMap(update => update.attachmentIds),
  );
  const attachmentsById = keyBy(attachments, attachment => attachment.id);
  const photos = updates.flatMap(update =>
    update.attachmentIds
      .flatMap(id => attachmentsById[id] ?? [])
      .filter(attachment => attachment.kind === 'photo')
      .map(attachment => ({ attachment, update })),
  );
  const loadedPhotos = await Promise.allSettled(
    photos.slice(0, MAX_PHOTO_COUNT).map(async photo => ({
      ...photo,
      jpeg: await readPrintImage(mediaStorage.getFilePath(photo.attachment.remoteKey)),
    })),
  );
  // A photo whose file is missing or corrupt is omitted instead of failing the report.
  return loadedPhotos.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []));
}
