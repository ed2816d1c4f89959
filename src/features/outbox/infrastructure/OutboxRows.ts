import type { KeyValueStorage } from '../../../shared/application/ports';
import {
  parseRow,
  serializeRecord,
  type OutboxRecord,
  type UnreadableRow,
} from '../application/outboxRecord';

/** One user's rows in the outbox database, one for each record. */
export class OutboxRows {
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.keyPrefix = `${userId}:`;
  }

  async listIds(): Promise<string[]> {
    const keys = await this.storage.getKeys();
    return keys
      .filter(key => key.startsWith(this.keyPrefix))
      .map(key => key.slice(this.keyPrefix.length));
  }

  /** Never rejects, so that one damaged row does not hide the others. */
  async readRow(id: string): Promise<OutboxRecord | UnreadableRow> {
    const text = await this.storage.getItem(this.keyPrefix + id).catch(() => null);
    return parseRow(id, text ?? '');
  }

  writeRow(record: OutboxRecord): Promise<void> {
    return this.storage.setItems({ [this.keyPrefix + record.id]: serializeRecord(record) });
  }

  removeRow(id: string): Promise<void> {
    return this.storage.removeItems([this.keyPrefix + id]);
  }
}
