/** A durable copy of a table, such as an IndexedDB store. */
export interface RecordBackend<Value> {
  readRecords(): Promise<[string, Value][]>;
  writeRecords(entries: [string, Value][]): Promise<void>;
  removeRecords(keys: string[]): Promise<void>;
}

/** The data of one storage stand-in, with injectable failures. */
export class RecordTable<Value> {
  /** The number of upcoming reads that reject. */
  failingReadCount = 0;
  /** The number of upcoming writes that reject. `Infinity` simulates a full disk. */
  failingWriteCount = 0;
  protected records = new Map<string, Value>();
  private backend?: RecordBackend<Value>;

  /** Loads the records of `backend` and writes every later change through to it. */
  async attachBackend(backend: RecordBackend<Value>): Promise<void> {
    this.records = new Map(await backend.readRecords());
    this.backend = backend;
  }

  protected readRecords(): ReadonlyMap<string, Value> {
    if (this.failingReadCount > 0) {
      this.failingReadCount -= 1;
      throw new Error('EIO: injected read failure');
    }
    return this.records;
  }

  protected async writeRecords(entries: [string, Value][]): Promise<void> {
    if (this.failingWriteCount > 0) {
      this.failingWriteCount -= 1;
      throw new Error('ENOSPC: injected write failure');
    }
    entries.forEach(([key, value]) => this.records.set(key, value));
    await this.backend?.writeRecords(entries);
  }

  protected async removeRecords(keys: string[]): Promise<void> {
    keys.forEach(key => this.records.delete(key));
    await this.backend?.removeRecords(keys);
  }
}
