import { getCalendarDate, type Attachment, type ProgressUpdate } from '@kosmark/domain';
import { useAsyncAction, useService, type AsyncAction } from '../../../shared/hooks';
import { DEVICE_ADAPTERS, MediaCache } from '../../../shared/infrastructure';
import { useErrorToast } from '../../../shared/ui';
import { listPhotos } from '../application/photos';

export function useSharePhoto(update: ProgressUpdate): AsyncAction<Attachment> {
  const { sharing } = useService(DEVICE_ADAPTERS);
  const mediaCache = useService(MediaCache);
  const showErrorToast = useErrorToast();
  return useAsyncAction(async (photo: Attachment) => {
    const photoNumber = listPhotos(update).indexOf(photo) + 1;
    await sharing.shareFile({
      path: await mediaCache.getFilePath(photo, 'original'),
      fileName: `progress-${getCalendarDate(update.effectiveAt)}-photo-${photoNumber}.jpg`,
      mime: photo.mime,
    });
  }, showErrorToast);
}
