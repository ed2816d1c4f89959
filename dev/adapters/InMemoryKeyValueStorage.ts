import { MAX_STORED_VALUE_BYTES, type KeyValueStorage } from '../../src/shared/application/ports';
import { RecordTable } from './RecordTable';

export class InMemoryKeyValueStorage extends RecordTable<string> implements KeyValueStorage {
  async getKeys(): Promise<string[]> {
    return [...this.readRecords().keys()];
  }

  async getItem(key: string): Promise<string | null> {
    return this.readRecords().get(key) ?? null;
  }

  async getItems(keys: string[]): Promise<Record<string, string>> {
    const records = this.readRecords();
    return Object.fromEntries(
      keys.flatMap(key => {
        const value = records.get(key);
        return value === undefined ? [] : [[key, value]];
      }),
    );
  }

  async setItems(valuesByKey: Record<string, string>): Promise<void> {
    const entries = Object.entries(valuesByKey);
    for (const [key, value] of entries) {
      const byteCount = new TextEncoder().encode(value).length;
      if (byteCount > MAX_STORED_VALUE_BYTES) {
        throw new Error(
          `value of key "${key}" has ${byteCount} bytes; the maximum is ${MAX_STORED_VALUE_BYTES}`,
        );
      }
    }
    await this.writeRecords(entries);
  }

  removeItems(keys: string[]): Promise<void> {
    return this.removeRecords(keys);
  }
}
