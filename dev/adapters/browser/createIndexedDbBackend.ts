import { createStore, delMany, entries, setMany } from 'idb-keyval';
import type { RecordBackend } from '../RecordTable';

export function createIndexedDbBackend<Value>(databaseName: string): RecordBackend<Value> {
  const store = createStore(databaseName, 'records');
  return {
    readRecords: () => entries<string, Value>(store),
    writeRecords: records => setMany(records, store),
    removeRecords: keys => delMany(keys, store),
  };
}
