import Share from 'react-native-share';
import type { SharedFile, Sharing } from '../../application/ports';
import type { NativeFileSystem } from './NativeFileSystem';

// A file name holds 255 bytes, and a code point takes up to 4 in UTF-8.
const MAX_STEM_LENGTH = 60;

function sanitizeFileName(fileName: string): string {
  const extension = /\.\w{1,5}$/.exec(fileName)?.[0] ?? '';
  const stem = fileName
    .slice(0, fileName.length - extension.length)
    .replace(/^\.+|[/\\:*?"<>|%#]/g, '-')
    .replace(/\s+/g, ' ');
  return ([...stem].slice(0, MAX_STEM_LENGTH).join('') || 'File') + extension;
}

export class NativeSharing implements Sharing {
  constructor(private readonly fileSystem: NativeFileSystem) {}

  async shareFile({ path, fileName, mime }: SharedFile): Promise<void> {
    // The library's Android file provider covers the cache but not the document directory.
    // The copy outlives this call, because the receiving app reads it after the sheet closes.
    const copyPath = `${this.fileSystem.createTemporaryPath()}/${sanitizeFileName(fileName)}`;
    await this.fileSystem.copyFile(path, copyPath);
    await Share.open({
      url: this.fileSystem.getFileUri(copyPath),
      type: mime,
      failOnCancel: false,
    });
  }
}
