import type { PhotoResizer, ResizeOptions } from '../../src/shared/application/ports';
import type { InMemoryFileSystem } from './InMemoryFileSystem';
import type { SystemMedia } from './SystemMedia';

export class FakePhotoResizer implements PhotoResizer {
  readonly requestedOptions: ResizeOptions[] = [];

  constructor(
    private readonly media: SystemMedia,
    private readonly fileSystem: InMemoryFileSystem,
  ) {}

  async resizeToJpeg(sourcePath: string, options: ResizeOptions): Promise<string> {
    this.requestedOptions.push(options);
    const bytes = await this.media.resizePhoto(this.fileSystem.readFile(sourcePath), options);
    return this.fileSystem.writeTemporaryFile(bytes);
  }
}
