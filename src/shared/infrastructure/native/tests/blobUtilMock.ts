import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import { Platform } from 'react-native';

/** An in-memory react-native-blob-util with the failures and result types of its native code. */

interface Entry {
  /** Null for a directory. */
  content: string | null;
  modifiedTime: number;
}

const entries = new Map<string, Entry>();
let onRequest: (request: MockRequest) => void = () => {};

function createDirectories(directory: string, modifiedTime = Date.now()) {
  for (let path = directory; !entries.has(path); path = posix.dirname(path)) {
    entries.set(path, { content: null, modifiedTime });
  }
}

export function resetFiles() {
  entries.clear();
  ['/app/documents', '/app/cache'].forEach(directory => createDirectories(directory));
}

/** `content` holds one byte for each character. */
export function writeFile(path: string, content: string, modifiedTime = Date.now()) {
  createDirectories(posix.dirname(path), modifiedTime);
  entries.set(path, { content, modifiedTime });
}

export function readAllFiles() {
  const files = [...entries].filter(([, entry]) => entry.content !== null);
  return Object.fromEntries(files.map(([path, entry]) => [path, entry.content]));
}

function getEntry(path: string) {
  const entry = entries.get(path);
  if (!entry) {
    throw new Error(`No such file '${path}'`);
  }
  return entry;
}

function readBytes(path: string) {
  return Buffer.from(getEntry(path).content ?? '', 'latin1');
}

async function copyEntry(sourcePath: string, destinationPath: string) {
  getEntry(posix.dirname(destinationPath));
  if (Platform.OS === 'ios' && entries.has(destinationPath)) {
    throw new Error('An item with the same name already exists');
  }
  entries.set(destinationPath, getEntry(sourcePath));
}

const fs = {
  dirs: { DocumentDir: '/app/documents', CacheDir: '/app/cache' },
  exists: async (path: string) => entries.has(path),
  isDir: async (path: string) => entries.get(path)?.content === null,
  stat: async (path: string) => ({ size: readBytes(path).length }),
  hash: async (path: string, name: string) =>
    createHash(name).update(readBytes(path)).digest('hex'),
  readFile: async (path: string, encoding: BufferEncoding) => readBytes(path).toString(encoding),
  cp: copyEntry,
  async mv(sourcePath: string, destinationPath: string) {
    await copyEntry(sourcePath, destinationPath);
    entries.delete(sourcePath);
  },
  async slice(sourcePath: string, destinationPath: string, start: number, end: number) {
    writeFile(destinationPath, readBytes(sourcePath).toString('latin1', start, end));
  },
  async mkdir(path: string) {
    if (entries.has(path)) {
      throw new Error(`'${path}' already exists`);
    }
    createDirectories(path);
  },
  async unlink(path: string) {
    if (Platform.OS === 'android') {
      getEntry(path);
    }
    const paths = [...entries.keys()].filter(key => `${key}/`.startsWith(`${path}/`));
    paths.forEach(key => entries.delete(key));
  },
  async lstat(directory: string) {
    getEntry(directory);
    return [...entries]
      .filter(([path]) => posix.dirname(path) === directory)
      .map(([path, { content, modifiedTime }]) => ({
        path,
        filename: posix.basename(path),
        type: content === null ? 'directory' : 'file',
        size: String(content?.length ?? 0),
        lastModified: Platform.OS === 'android' ? String(modifiedTime) : modifiedTime,
      }));
  },
};

interface RequestConfig {
  path?: string;
  timeout?: number;
}

interface MockRequest {
  config: RequestConfig;
  args: unknown[];
  reportDownloadProgress(receivedBytes: number): void;
  reportUploadProgress(sentBytes: number): void;
  sendResponse(status: number, body: string): void;
  dropConnection(): void;
}

function startRequest(config: RequestConfig, args: unknown[]) {
  const listeners: Record<string, (byteCount: number) => void> = {};
  let rejectRequest: (error: Error) => void;
  const response = new Promise((resolve, reject) => {
    rejectRequest = reject;
    const writeBody = (body: string) => config.path && writeFile(config.path, body);
    const request: MockRequest = {
      config,
      args,
      reportDownloadProgress(receivedBytes) {
        writeBody('x'.repeat(receivedBytes));
        listeners.download?.(receivedBytes);
      },
      reportUploadProgress: sentBytes => listeners.upload?.(sentBytes),
      sendResponse(status, body) {
        writeBody(body);
        resolve({ info: () => ({ status }), text: () => body });
      },
      dropConnection: () => reject(new Error('Connection reset')),
    };
    Promise.resolve().then(() => onRequest(request));
  });
  const createListenerSetter = (name: string) => (listener: (byteCount: number) => void) => {
    listeners[name] = listener;
    return response;
  };
  return Object.assign(response, {
    progress: createListenerSetter('download'),
    uploadProgress: createListenerSetter('upload'),
    cancel: () => rejectRequest(new Error('canceled')),
  });
}

export function waitForRequest() {
  return new Promise<MockRequest>(resolve => {
    onRequest = resolve;
  });
}

export default {
  fs,
  ios: { excludeFromBackupKey: jest.fn() },
  base64: { decode: (encoded: string) => Buffer.from(encoded, 'base64').toString('latin1') },
  wrap: (path: string) => `ReactNativeBlobUtil-file://${path}`,
  config: (config: RequestConfig) => ({
    fetch: (...args: unknown[]) => startRequest(config, args),
  }),
};
