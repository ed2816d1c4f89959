import { Platform } from 'react-native';
import { NativeFileSystem } from '../NativeFileSystem';
import blobUtilMock, { readAllFiles, resetFiles, writeFile } from './blobUtilMock';

jest.mock('react-native-blob-util', () => jest.requireActual('./blobUtilMock'));

const UUID = '0b9f6c1e-52d7-4c3a-9e41-7a8d2f6b5c10';
const fileSystem = new NativeFileSystem();

beforeEach(resetFiles);
afterEach(() => jest.restoreAllMocks());

describe('NativeFileSystem', () => {
  test('getFileSize resolves null for a missing file', async () => {
    expect(await fileSystem.getFileSize('/app/cache/missing')).toBeNull();
  });

  test('getFileSize resolves 0 for an empty file', async () => {
    writeFile('/app/cache/empty', '');
    expect(await fileSystem.getFileSize('/app/cache/empty')).toBe(0);
  });

  test('listFiles converts sizes and times to numbers', async () => {
    writeFile('/app/cache/a.jpg', 'abc', 5000);
    expect(await fileSystem.listFiles('/app/cache')).toEqual([
      { path: '/app/cache/a.jpg', sizeBytes: 3, modifiedTime: 5000 },
    ]);
  });

  test('listFiles omits subdirectories', async () => {
    writeFile('/app/cache/media/a.jpg', 'abc');
    expect(await fileSystem.listFiles('/app/cache')).toEqual([]);
  });

  test('listFiles resolves no entries for a missing directory', async () => {
    expect(await fileSystem.listFiles('/app/cache/missing')).toEqual([]);
  });

  test('concurrent moveFile calls create the same parent directory', async () => {
    writeFile('/app/cache/a', 'first');
    writeFile('/app/cache/b', 'second');
    await Promise.all([
      fileSystem.moveFile('/app/cache/a', '/app/documents/outbox/a'),
      fileSystem.moveFile('/app/cache/b', '/app/documents/outbox/b'),
    ]);
    expect(readAllFiles()).toEqual({
      '/app/documents/outbox/a': 'first',
      '/app/documents/outbox/b': 'second',
    });
  });

  test.each(['moveFile', 'copyFile'] as const)('%s replaces the destination', async method => {
    writeFile('/app/cache/a', 'new');
    writeFile('/app/documents/a', 'old');
    await fileSystem[method]('/app/cache/a', '/app/documents/a');
    expect(readAllFiles()['/app/documents/a']).toBe('new');
  });

  test('moveFile keeps the destination when the source is missing', async () => {
    writeFile('/app/documents/a', 'only copy');
    await expect(fileSystem.moveFile('/app/cache/a', '/app/documents/a')).rejects.toThrow(
      'sourcePath does not exist: /app/cache/a',
    );
    expect(readAllFiles()).toEqual({ '/app/documents/a': 'only copy' });
  });

  test('moveFile excludes the destination directory from iOS backups', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    writeFile('/app/cache/a', 'photo');
    await fileSystem.moveFile('/app/cache/a', '/app/documents/drafts/a');
    expect(blobUtilMock.ios.excludeFromBackupKey).toHaveBeenLastCalledWith('/app/documents/drafts');
  });

  test('removePath removes a directory tree', async () => {
    writeFile('/app/cache/media/user/a.jpg', 'abc');
    await fileSystem.removePath('/app/cache/media');
    expect(readAllFiles()).toEqual({});
  });

  test('removePath resolves for an absent path', async () => {
    await expect(fileSystem.removePath('/app/cache/missing')).resolves.toBeUndefined();
  });

  test('computeSha256 resolves the hexadecimal digest', async () => {
    writeFile('/app/cache/a', 'abc');
    expect(await fileSystem.computeSha256('/app/cache/a')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('readFileHeader decodes bytes above 127 as Latin-1', async () => {
    writeFile('/app/cache/a.jpg', '\xff\xd8\xff\xe0JFIF');
    expect(await fileSystem.readFileHeader('/app/cache/a.jpg', 3)).toBe('\xff\xd8\xff');
  });

  test('readFileHeader leaves no temporary file', async () => {
    writeFile('/app/cache/a.pdf', '%PDF-1.7');
    await fileSystem.readFileHeader('/app/cache/a.pdf', 5);
    expect(readAllFiles()).toEqual({ '/app/cache/a.pdf': '%PDF-1.7' });
  });

  test('getFileUri percent-encodes each path segment', () => {
    expect(fileSystem.getFileUri('/app/40% #2.pdf')).toBe('file:///app/40%25%20%232.pdf');
  });

  test.each([
    ['an image picker copy', `/app/cache/rn_image_picker_lib_temp_${UUID}.jpg`],
    ['a resized photo', `/app/cache/${UUID.toUpperCase()}.jpg`],
    ['a document picker copy', `/app/cache/${UUID}/Document.pdf`],
  ])('removeTemporaryFiles removes %s', async (_description, path) => {
    writeFile(path, 'abc', 0);
    await fileSystem.removeTemporaryFiles();
    expect(readAllFiles()).toEqual({});
  });

  test('removeTemporaryFiles covers the iOS temporary directory', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    writeFile(`/app/tmp/${UUID}.jpg`, 'abc', 0);
    await fileSystem.removeTemporaryFiles();
    expect(readAllFiles()).toEqual({});
  });

  test.each([
    ['a recent temporary file', `/app/cache/${UUID}`, Date.now()],
    ['cached media', `/app/cache/media/${UUID}.jpg`, 0],
    ['a document directory file', `/app/documents/${UUID}.jpg`, 0],
  ])('removeTemporaryFiles keeps %s', async (_description, path, modifiedTime) => {
    writeFile(path, 'abc', modifiedTime);
    await fileSystem.removeTemporaryFiles();
    expect(readAllFiles()).toEqual({ [path]: 'abc' });
  });
});
