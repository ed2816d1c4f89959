import { InMemoryFileSystem } from '../InMemoryFileSystem';

async function createFileSystem(...paths: string[]) {
  const fileSystem = new InMemoryFileSystem(() => 1000);
  await Promise.all(paths.map(path => fileSystem.writeFile(path, Buffer.from('abc'))));
  return fileSystem;
}

describe('InMemoryFileSystem', () => {
  test('listFiles omits the files of subdirectories', async () => {
    const fileSystem = await createFileSystem('/a/1', '/a/b/2');

    expect(await fileSystem.listFiles('/a')).toEqual([
      { path: '/a/1', sizeBytes: 3, modifiedTime: 1000 },
    ]);
  });

  test('removePath removes the files of subdirectories', async () => {
    const fileSystem = await createFileSystem('/a/1', '/a/b/2');

    await fileSystem.removePath('/a');

    expect(fileSystem.listDescendantPaths('')).toEqual([]);
  });

  test('removePath keeps a sibling directory with the same name prefix', async () => {
    const fileSystem = await createFileSystem('/a/1', '/ab/3');

    await fileSystem.removePath('/a');

    expect(fileSystem.listDescendantPaths('')).toEqual(['/ab/3']);
  });

  test('moveFile leaves only the destination', async () => {
    const fileSystem = await createFileSystem('/a/1');

    await fileSystem.moveFile('/a/1', '/b/2');

    expect(fileSystem.listDescendantPaths('')).toEqual(['/b/2']);
  });

  test('copyFile rejects a missing source', async () => {
    const fileSystem = await createFileSystem();

    await expect(fileSystem.copyFile('/a/1', '/b/2')).rejects.toThrow('ENOENT');
  });

  test('computeSha256 resolves the lowercase hexadecimal digest', async () => {
    const fileSystem = await createFileSystem('/a/1');

    expect(await fileSystem.computeSha256('/a/1')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('removeTemporaryFiles keeps the files of other directories', async () => {
    const fileSystem = await createFileSystem('/device/cache/1');
    await fileSystem.writeTemporaryFile(Buffer.from('abc'));

    await fileSystem.removeTemporaryFiles();

    expect(fileSystem.listDescendantPaths('')).toEqual(['/device/cache/1']);
  });
});
