import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit/array';
import { createSerialQueue } from '../../application/createSerialQueue';
import { MAX_STORED_VALUE_BYTES, type KeyValueStorage } from '../../application/ports';

// Hermes implements it, but React Native's types omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

// SQLite binds at most 999 variables in a statement before Android 12.
const MAX_KEYS_PER_QUERY = 900;

function assertValueSizes(valuesByKey: Record<string, string>): void {
  const encoder = new TextEncoder();
  for (const [key, value] of Object.entries(valuesByKey)) {
    const sizeBytes = encoder.encode(value).length;
    if (sizeBytes > MAX_STORED_VALUE_BYTES) {
      throw new Error(
        `Value of key=${key} has ${sizeBytes} bytes; the limit is ${MAX_STORED_VALUE_BYTES}`,
      );
    }
  }
}

export class NativeKeyValueStorage implements KeyValueStorage {
  private readonly database: AsyncStorage;
  // The native module runs each call in its own coroutine, so concurrent calls can be reordered.
  private readonly runInOrder = createSerialQueue();

  constructor(databaseName: string) {
    this.database = createAsyncStorage(databaseName);
  }

  getKeys(): Promise<string[]> {
    return this.runInOrder(() => this.database.getAllKeys());
  }

  getItem(key: string): Promise<string | null> {
    return this.runInOrder(() => this.database.getItem(key));
  }

  getItems(keys: string[]): Promise<Record<string, string>> {
    return this.runInOrder(async () => {
      const valuesByKey: Record<string, string> = {};
      for (const keyBatch of chunk(keys, MAX_KEYS_PER_QUERY)) {
        for (const [key, value] of Object.entries(await this.database.getMany(keyBatch))) {
          if (value !== null) {
            valuesByKey[key] = value;
          }
        }
      }
      return valuesByKey;
    });
  }

  async setItems(valuesByKey: Record<string, string>): Promise<void> {
    assertValueSizes(valuesByKey);
    await this.runInOrder(() => this.database.setMany(valuesByKey));
  }

  removeItems(keys: string[]): Promise<void> {
    return this.runInOrder(async () => {
      for (const keyBatch of chunk(keys, MAX_KEYS_PER_QUERY)) {
        await this.database.removeMany(keyBatch);
      }
    });
  }
}
