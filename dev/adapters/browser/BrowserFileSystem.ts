import { memoize } from 'es-toolkit';
import { InMemoryFileSystem, type Bytes } from '../InMemoryFileSystem';

const getObjectUrl = memoize((bytes: Bytes) => URL.createObjectURL(new Blob([bytes])));

export class BrowserFileSystem extends InMemoryFileSystem {
  override getFileUri(path: string): string {
    const file = this.records.get(path);
    return file ? getObjectUrl(file.bytes) : 'data:,';
  }
}
