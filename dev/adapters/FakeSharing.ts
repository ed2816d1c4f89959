import type { SharedFile, Sharing } from '../../src/shared/application/ports';
import type { InMemoryFileSystem } from './InMemoryFileSystem';
import type { NamedFile, SystemMedia } from './SystemMedia';

export class FakeSharing implements Sharing {
  readonly sharedFiles: (SharedFile & NamedFile)[] = [];

  constructor(
    private readonly media: SystemMedia,
    private readonly fileSystem: InMemoryFileSystem,
  ) {}

  async shareFile(file: SharedFile): Promise<void> {
    const sharedFile = { ...file, bytes: this.fileSystem.readFile(file.path) };
    this.sharedFiles.push(sharedFile);
    this.media.exportFile(sharedFile);
  }
}
