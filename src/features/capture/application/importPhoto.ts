import { getCalendarDate, type PhotoSource } from '@kosmark/domain';
import { noop } from 'es-toolkit/function';
import type { DeviceAdapters, ResizeOptions } from '../../../shared/application/ports';
import type { Outbox, OutboxAttachment } from '../../outbox';

const RESIZE_OPTIONS: ResizeOptions = { maxDimensionPx: 1600, quality: 70 };

interface Dependencies extends Pick<DeviceAdapters, 'clock' | 'fileSystem' | 'photoResizer'> {
  outbox: Outbox;
}

/** Compresses the picker's temporary file at `path` into the outbox. */
export async function importPhoto(
  { clock, fileSystem, outbox, photoResizer }: Dependencies,
  draftId: string,
  path: string,
  source: PhotoSource,
): Promise<OutboxAttachment> {
  const timestamp = new Date(clock.getTime()).toISOString();
  const resizedPath = await photoResizer.resizeToJpeg(path, RESIZE_OPTIONS);
  // The original takes megabytes. If this removal fails, the next launch repeats it.
  await fileSystem.removePath(path).catch(noop);
  return outbox.importFile(draftId, {
    path: resizedPath,
    kind: 'photo',
    fileName: `Photo ${getCalendarDate(timestamp)}.jpg`,
    source,
    capturedAt: source === 'camera' ? timestamp : null,
  });
}
