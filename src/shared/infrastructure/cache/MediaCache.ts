import { PDF_SIGNATURE, type Attachment, type ReportFormat } from '@kosmark/domain';
import { orderBy } from 'es-toolkit/array';
import type { FileEntry, FileSystem } from '../../application/ports';
import type { ApiClient } from '../api/ApiClient';
import { ConnectionError } from '../api/responses';
import type { Session } from '../session/Session';

const MAX_MEDIA_CACHE_BYTES = 200 * 1024 * 1024;

/** The leading bytes of a JPEG, a PDF and an XLSX file. */
const FILE_SIGNATURES = ['\xFF\xD8\xFF', PDF_SIGNATURE, 'PK'];

export type MediaVariant = 'thumbnail' | 'original';
export type RemoteFile = Pick<Attachment, 'projectId' | 'remoteKey' | 'kind'>;

export interface RemoteReport {
  url: string;
  format: ReportFormat;
  /** Unique among reports; part of the cached file's name. */
  cacheName: string;
}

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

/** Downloads files to disk, so that `Image` needs no access token and works offline. */
export class MediaCache {
  private readonly pendingFiles = new Map<string, Promise<string>>();

  constructor(
    private readonly api: ApiClient,
    private readonly fileSystem: FileSystem,
    private readonly session: Session,
  ) {}

  /** Resolves the local path of `file`, and downloads it first if it is not cached. */
  getFilePath(file: RemoteFile, variant: MediaVariant): Promise<string> {
    const extension = file.kind === 'photo' ? 'jpg' : 'pdf';
    const fileName = `${file.projectId}.${file.remoteKey}.${variant}.${extension}`;
    const queryString = variant === 'thumbnail' ? '?variant=thumbnail' : '';
    const url = `/attachments/${file.remoteKey}${queryString}`;
    const pendingFile =
      this.pendingFiles.get(fileName) ??
      this.downloadIfAbsent(url, fileName).finally(() => this.pendingFiles.delete(fileName));
    this.pendingFiles.set(fileName, pendingFile);
    return pendingFile;
  }

  /** Resolves the local path of a report, which is downloaded on every call. */
  async downloadReport(
    { url, cacheName, format }: RemoteReport,
    stallTimeoutMs: number,
  ): Promise<string> {
    const path = this.getCachePath(`${cacheName}.report.${format}`);
    await this.downloadFile(url, path, stallTimeoutMs);
    return path;
  }

  removeReports(): Promise<void> {
    return removeMediaFiles(this.fileSystem, path => path.includes('.report.'));
  }

  removeProjectFiles(projectIds: string[]): Promise<void> {
    return removeMediaFiles(this.fileSystem, path => projectIds.some(id => path.includes(id)));
  }

  /** Evicts the oldest files, and thumbnails last, because offline timelines need them. */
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
    if ((await this.fileSystem.getFileSize(path)) === null) {
      await this.downloadFile(url, path);
    }
    return path;
  }

  private async downloadFile(url: string, path: string, stallTimeoutMs?: number): Promise<void> {
    await this.api.downloadFile(url, path, stallTimeoutMs);
    // A captive portal or a proxy can answer 200 with a page of its own.
    const header = await this.fileSystem.readFileHeader(path, PDF_SIGNATURE.length);
    if (!FILE_SIGNATURES.some(signature => header.startsWith(signature))) {
      await this.fileSystem.removePath(path);
      throw new ConnectionError(`The response from ${url} is not a JPEG, PDF or XLSX file`);
    }
  }
}
