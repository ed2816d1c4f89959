import fileSystem from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDiskMediaStorage } from '../createDiskMediaStorage';

describe('createDiskMediaStorage', () => {
  let mediaDirectory;
  let storage;

  beforeEach(async () => {
    mediaDirectory = await fileSystem.mkdtemp(path.join(tmpdir(), 'kosmark-media-'));
    storage = createDiskMediaStorage(mediaDirectory);
  });

  afterEach(async () => {
    jest.restoreAllMocks();
    await fileSystem.rm(mediaDirectory, { recursive: true });
  });

  test("writeFile uses a subdirectory named by the key's first two characters", async () => {
    await storage.writeFile('ab12', Buffer.from('content'));

    expect(await fileSystem.readFile(path.join(mediaDirectory, 'ab/ab12'), 'utf8')).toBe('content');
  });

  test('writeFile flushes the directory entries of a new subdirectory and file', async () => {
    const flushedPaths = [];
    jest.spyOn(fileSystem, 'open').mockImplementation(async openedPath => ({
      sync: async () => flushedPaths.push(openedPath),
      close: async () => undefined,
    }));

    await storage.writeFile('ab12', Buffer.from('content'));

    expect(flushedPaths).toEqual([mediaDirectory, path.join(mediaDirectory, 'ab')]);
  });

  test('writeFile leaves no partial file when its content fails', async () => {
    async function* generateFailingContent() {
      yield Buffer.from('first chunk');
      throw new Error('connection reset');
    }

    await expect(storage.writeFile('ab12', generateFailingContent())).rejects.toThrow('reset');

    expect(await fileSystem.readdir(path.join(mediaDirectory, 'ab'))).toEqual([]);
  });

  test('listPendingKeys is empty before the first upload', async () => {
    expect(await storage.listPendingKeys(Date.now())).toEqual([]);
  });
});
