import { MediaCache } from '../cache/MediaCache';

const MEGABYTE = 1024 * 1024;

async function listEvictedPaths(files) {
  const fileSystem = { listFiles: async () => files, removePath: jest.fn() };
  await new MediaCache(null, fileSystem, null).enforceSizeLimit();
  return fileSystem.removePath.mock.calls.flat();
}

describe('MediaCache', () => {
  test('evicts the oldest file above 200 MB', async () => {
    const evictedPaths = await listEvictedPaths([
      { path: 'old.original.pdf', sizeBytes: 110 * MEGABYTE, modifiedTime: 1 },
      { path: 'new.original.pdf', sizeBytes: 110 * MEGABYTE, modifiedTime: 2 },
    ]);

    expect(evictedPaths).toEqual(['old.original.pdf']);
  });

  test('evicts a newer original before an older thumbnail', async () => {
    const evictedPaths = await listEvictedPaths([
      { path: 'old.thumbnail.jpg', sizeBytes: 110 * MEGABYTE, modifiedTime: 1 },
      { path: 'new.original.jpg', sizeBytes: 110 * MEGABYTE, modifiedTime: 2 },
    ]);

    expect(evictedPaths).toEqual(['new.original.jpg']);
  });

  test('downloads once for concurrent requests of one file', async () => {
    const api = { downloadFile: jest.fn() };
    const fileSystem = {
      cacheDirectory: '/cache',
      getFileSize: async () => null,
      readFileHeader: async () => '\xFF\xD8\xFF',
    };
    const mediaCache = new MediaCache(api, fileSystem, { id: 'session' });
    const photo = { projectId: 'project', remoteKey: 'key', kind: 'photo' };

    await Promise.all([
      mediaCache.getFilePath(photo, 'original'),
      mediaCache.getFilePath(photo, 'original'),
    ]);

    expect(api.downloadFile).toHaveBeenCalledTimes(1);
  });
});
