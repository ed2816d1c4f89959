import type { Attachment } from '@kosmark/domain';
import { orderBy } from 'es-toolkit/array';
import type { FileEntry, FileSystem } from '../../application/ports';
import type { ApiClient } from '../api/ApiClient';
import type { Session } from '../session/Session';

export const MAX_MEDIA_CACHE_BYTES = 200 * 1024 * 1024;

export type MediaVariant = 'thumbnail' | 'original';
export type RemoteFile = Pick<Attachment, 'projectId' | 'remoteKey' | 'kind'>;

function getMediaDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/media`;
}

async function removeMediaFiles(
  fileSystem: FileSystem,
  predicate: (path: string) => boolean,
): Promise<void> {
  for (const { path } of await fileSystem.listFiles(getMediaDirectory(fileSystem))) {
    if (predicate(path)) {
      await fileSystem.removePath(path);
    }
  }
}

/** Removes the downloaded files of every session but `currentSession`. */
export function removeStaleMedia(
  fileSystem: FileSystem,
  currentSession: Session | null,
): Promise<void> {
  return removeMediaFiles(fileSystem, path => !currentSession || !path.includes(currentSession.id));
}

function isThumbnail(file: FileEntry): boolean {
  return file.path.endsWith('.thumbnail.jpg');
}

/** Keeps downloaded files on disk, because `Image` cannot be trusted with an access token. */
export class MediaCache {
  private readonly pendingFiles = new Map<string, Promise<string>>();

  constructor(
    private readonly api: ApiClient,
    private readonly fileSystem: FileSystem,
    private readonly session: Session,
  ) {}

  /** Resolves the local path of `file`, and downloads it first if it is not cached. */
  getFilePath(file: RemoteFile, variant: MediaVariant): Promise<string> {
    const fileName = `${file.projectId}.${file.remoteKey}.${variant}.${file.kind === 'photo' ? 'jpg' : 'pdf'}`;
    const url = `/attachments/${file.remoteKey}${variant === 'thumbnail' ? '?variant=thumbnail' : ''}`;
    const pendingFile =
      this.pendingFiles.get(fileName) ??
      this.downloadIfAbsent(url, fileName).finally(() => this.pendingFiles.delete(fileName));
    this.pendingFiles.set(fileName, pendingFile);
    return pendingFile;
  }

  /** Downloads `url` even if it is cached. A `fileName` with a project's id is removed with it. */
  async downloadFile(url: string, fileName: string, stallTimeoutMs?: number): Promise<string> {
    const path = this.getCachePath(fileName);
    await this.api.downloadFile(url, path, stallTimeoutMs);
    return path;
  }

  removeProjectFiles(projectIds: string[]): Promise<void> {
    return removeMediaFiles(this.fileSystem, path => projectIds.some(id => path.includes(id)));
  }

  /** Evicts the oldest files. Thumbnails go last, because offline timelines need them. */
  async enforceSizeLimit(): Promise<void> {
    const files = await this.fileSystem.listFiles(getMediaDirectory(this.fileSystem));
    let totalBytes = 0;
    for (const file of orderBy(files, [isThumbnail, 'modifiedTime'], ['desc', 'desc'])) {
      totalBytes += file.sizeBytes;
      if (totalBytes > MAX_MEDIA_CACHE_BYTES) {
        await this.fileSystem.removePath(file.path);
      }
    }
  }

  private getCachePath(fileName: string): string {
    return `${getMediaDirectory(this.fileSystem)}/${this.session.id}.${fileName}`;
  }

  private async downloadIfAbsent(url: string, fileName: string): Promise<string> {
    const path = this.getCachePath(fileName);
    return (await this.fileSystem.getFileSize(path)) === null
      ? this.downloadFile(url, fileName)
      : path;
  }
}
