import type { AttachmentKind } from '@kosmark/domain';
import { v4 as createId } from 'uuid';
import type { FileSystem } from '../../../shared/application/ports';
import type { OutboxAttachment, OutboxRecord, UnreadableRow } from '../application/outboxRecord';

const EXTENSIONS: Record<AttachmentKind, string> = { photo: 'jpg', document: 'pdf' };

export interface TemporaryFile extends Pick<
  OutboxAttachment,
  'kind' | 'fileName' | 'source' | 'capturedAt'
> {
  path: string;
}

function isFileOfRow(localUri: string, row: OutboxRecord | UnreadableRow): boolean {
  return row.state === 'unreadable'
    ? localUri.startsWith(`${row.id}.`)
    : row.attachments.some(attachment => attachment.localUri === localUri);
}

/** One user's unsent photos and documents, in a directory that the system never purges. */
export class OutboxFiles {
  private readonly directory: string;

  constructor(
    private readonly fileSystem: FileSystem,
    userId: string,
  ) {
    this.directory = `${fileSystem.documentDirectory}/outbox/${userId}`;
  }

  getPath(localUri: string): string {
    return `${this.directory}/${localUri}`;
  }

  async importFile(
    recordId: string,
    { path: temporaryPath, ...details }: TemporaryFile,
  ): Promise<OutboxAttachment> {
    const id = createId();
    const localUri = `${recordId}.${id}.${EXTENSIONS[details.kind]}`;
    const sizeBytes = await this.fileSystem.getFileSize(temporaryPath);
    if (!sizeBytes) {
      throw new Error(`The file at path ${temporaryPath} is missing or empty`);
    }
    const sha256 = await this.fileSystem.computeSha256(temporaryPath);
    await this.fileSystem.moveFile(temporaryPath, this.getPath(localUri));
    return {
      ...details,
      id,
      localUri,
      sizeBytes,
      sha256,
      position: null,
      remoteKey: null,
      uploaded: false,
    };
  }

  /** Resolves null when the file is absent or its content has changed since the import. */
  async findIntactPath({ localUri, sizeBytes, sha256 }: OutboxAttachment): Promise<string | null> {
    if (localUri === null) {
      return null;
    }
    const path = this.getPath(localUri);
    const isIntact =
      (await this.fileSystem.getFileSize(path)) === sizeBytes &&
      (await this.fileSystem.computeSha256(path)) === sha256;
    return isIntact ? path : null;
  }

  /** Never rejects: `removeOrphanedFiles` completes a failed removal at the next launch. */
  async removeFiles(attachments: OutboxAttachment[]): Promise<void> {
    const localUris = attachments.flatMap(({ localUri }) => localUri ?? []);
    await Promise.allSettled(localUris.map(uri => this.fileSystem.removePath(this.getPath(uri))));
  }

  /** `rows` must hold every row of the user. */
  async removeOrphanedFiles(rows: (OutboxRecord | UnreadableRow)[]): Promise<void> {
    for (const { path } of await this.fileSystem.listFiles(this.directory)) {
      const localUri = path.slice(path.lastIndexOf('/') + 1);
      if (!rows.some(row => isFileOfRow(localUri, row))) {
        await this.fileSystem.removePath(path);
      }
    }
  }
}
