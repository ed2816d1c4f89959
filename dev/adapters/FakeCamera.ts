import { partition } from 'es-toolkit/array';
import type { Camera, PickedPhotos } from '../../src/shared/application/ports';
import type { FakePermissions } from './FakePermissions';
import type { Bytes, InMemoryFileSystem } from './InMemoryFileSystem';
import { ResultQueue } from './ResultQueue';
import type { SystemMedia } from './SystemMedia';

/** A queued result holds the photos of one capture or pick. An empty list cancels it. */
export class FakeCamera extends ResultQueue<Bytes[]> implements Camera {
  constructor(
    private readonly media: SystemMedia,
    private readonly fileSystem: InMemoryFileSystem,
    private readonly permissions: FakePermissions,
  ) {
    super();
  }

  async takePhoto(): Promise<string | null> {
    const status = this.permissions.getStatus('camera');
    if (status !== 'granted') {
      throw new Error(`camera permission is "${status}"; expected "granted"`);
    }
    const [photo] = await this.takeResult(async () => [await this.media.capturePhoto()]);
    return photo ? this.fileSystem.writeTemporaryFile(photo) : null;
  }

  /** A photo of zero bytes is unreadable. */
  async pickPhotos(maxCount: number): Promise<PickedPhotos> {
    const photos = await this.takeResult(() => this.media.choosePhotos());
    const [readablePhotos, unreadablePhotos] = partition(photos, photo => photo.length > 0);
    const paths = await Promise.all(
      readablePhotos.slice(0, maxCount).map(photo => this.fileSystem.writeTemporaryFile(photo)),
    );
    return { paths, unreadableCount: unreadablePhotos.length };
  }
}
