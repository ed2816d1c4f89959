import { InMemoryKeyValueStorage } from '../InMemoryKeyValueStorage';

describe('InMemoryKeyValueStorage', () => {
  let storage: InMemoryKeyValueStorage;
  beforeEach(() => {
    storage = new InMemoryKeyValueStorage();
  });

  test('getItems omits absent keys', async () => {
    await storage.setItems({ present: '' });

    expect(await storage.getItems(['present', 'absent'])).toStrictEqual({ present: '' });
  });

  test('setItems stores nothing when one value exceeds 2,000,000 UTF-8 bytes', async () => {
    const values = { small: 'a', large: 'क'.repeat(666_667) };

    await expect(storage.setItems(values)).rejects.toThrow('"large" has 2000001 bytes');
    expect(await storage.getKeys()).toEqual([]);
  });

  test('a failingWriteCount of 1 rejects only the next write', async () => {
    storage.failingWriteCount = 1;

    await expect(storage.setItems({ first: '1' })).rejects.toThrow('ENOSPC');
    await storage.setItems({ second: '2' });

    expect(await storage.getKeys()).toEqual(['second']);
  });

  test('an injected read failure rejects instead of resolving as empty', async () => {
    storage.failingReadCount = 1;

    await expect(storage.getKeys()).rejects.toThrow('EIO');
  });
});
