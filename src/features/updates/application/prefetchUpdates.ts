import type { OfflineCaches } from '../../../shared/infrastructure';
import { createCommentsQuery } from '../../comments';
import { createTimelineQuery } from '../infrastructure/updatesApi';
import { listPhotos } from './photos';

/** Stores a project's recent updates with their comments and thumbnails, one request at a time. */
export async function prefetchUpdates(
  { queryStore, mediaCache }: OfflineCaches,
  projectId: string,
): Promise<void> {
  const updates = await queryStore.prefetchPages(createTimelineQuery(projectId));
  for (const update of updates.filter(({ commentCount }) => commentCount > 0)) {
    await queryStore.prefetchData(createCommentsQuery(projectId, update.id));
  }
  for (const photo of updates.flatMap(listPhotos)) {
    await mediaCache.getFilePath(photo, 'thumbnail');
  }
}
