import type {
  DocumentPicker,
  DocumentType,
  PickedDocument,
} from '../../src/shared/application/ports';
import type { InMemoryFileSystem } from './InMemoryFileSystem';
import { ResultQueue } from './ResultQueue';
import type { NamedFile, SystemMedia } from './SystemMedia';

/** A queued result of null cancels the pick. */
export class FakeDocumentPicker extends ResultQueue<NamedFile | null> implements DocumentPicker {
  constructor(
    private readonly media: SystemMedia,
    private readonly fileSystem: InMemoryFileSystem,
  ) {
    super();
  }

  async pickDocument(type: DocumentType): Promise<PickedDocument | null> {
    const file = await this.takeResult(() => this.media.chooseDocument(type));
    if (!file) {
      return null;
    }
    const path = await this.fileSystem.writeTemporaryFile(file.bytes);
    return { path, fileName: file.fileName, sizeBytes: file.bytes.length };
  }
}
