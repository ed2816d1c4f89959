import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { NativeKeyValueStorage } from '../NativeKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

const MANY_KEYS = Array.from({ length: 2500 }, (_, index) => `project:${index}`);

function assertVariableCount(keys: string[]) {
  if (keys.length > 999) {
    throw new Error('too many SQL variables');
  }
}

/** As in the native module, a later call can complete before an earlier `setMany`. */
function createStorage() {
  const values = new Map<string, string>();
  const database = {
    getAllKeys: async () => [...values.keys()],
    getItem: jest.fn(async (key: string) => values.get(key) ?? null),
    async getMany(keys: string[]) {
      assertVariableCount(keys);
      return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]));
    },
    async setMany(entries: Record<string, string>) {
      await new Promise(setImmediate);
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys: string[]) {
      assertVariableCount(keys);
      keys.forEach(key => values.delete(key));
    },
  };
  (createAsyncStorage as jest.Mock).mockReturnValue(database);
  return { database, storage: new NativeKeyValueStorage('outbox') };
}

describe('NativeKeyValueStorage', () => {
  test('getItems omits absent keys', async () => {
    const { storage } = createStorage();
    await storage.setItems({ a: '1', empty: '' });
    expect(await storage.getItems(['a', 'empty', 'absent'])).toEqual({ a: '1', empty: '' });
  });

  test('getItems reads more keys than SQLite binds in one statement', async () => {
    const { storage } = createStorage();
    await storage.setItems({ 'project:0': 'first', 'project:2499': 'last' });
    expect(await storage.getItems(MANY_KEYS)).toEqual({
      'project:0': 'first',
      'project:2499': 'last',
    });
  });

  test('removeItems removes more keys than SQLite binds in one statement', async () => {
    const { storage } = createStorage();
    await storage.setItems({ 'project:0': 'first', 'project:2499': 'last', draft: 'kept' });
    await storage.removeItems(MANY_KEYS);
    expect(await storage.getKeys()).toEqual(['draft']);
  });

  test('applies concurrent operations in call order', async () => {
    const { storage } = createStorage();
    await Promise.all([storage.setItems({ a: '1' }), storage.removeItems(['a'])]);
    expect(await storage.getItem('a')).toBeNull();
  });

  test('setItems stores nothing when a value exceeds 2 MB in UTF-8', async () => {
    const { storage } = createStorage();
    await expect(storage.setItems({ small: '1', large: 'क'.repeat(666_667) })).rejects.toThrow(
      'Value of key=large has 2000001 bytes; the limit is 2000000',
    );
    expect(await storage.getKeys()).toEqual([]);
  });

  test('getItem rejects when the read fails', async () => {
    const { database, storage } = createStorage();
    database.getItem.mockRejectedValueOnce(new Error('disk I/O error'));
    await expect(storage.getItem('a')).rejects.toThrow('disk I/O error');
  });

  test('runs later operations after a failure', async () => {
    const { database, storage } = createStorage();
    database.getItem.mockRejectedValueOnce(new Error('disk I/O error'));
    await Promise.allSettled([storage.getItem('a'), storage.setItems({ a: '1' })]);
    expect(await storage.getItem('a')).toBe('1');
  });
});
