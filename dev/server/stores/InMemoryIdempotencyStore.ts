import type { IdempotencyStore } from '../../../server/src/shared/idempotency/IdempotencyStore';
import { deleteRows, type Tables } from './tables';

export class InMemoryIdempotencyStore implements IdempotencyStore {
  constructor(private readonly tables: Tables) {}

  async claimId(id: string, contentHash: string): Promise<string | null> {
    const storedKey = this.tables.idempotencyKeys.get(id);
    if (!storedKey) {
      this.tables.idempotencyKeys.set(id, { id, contentHash });
    }
    return storedKey?.contentHash ?? null;
  }

  async releaseIds(ids: string[]): Promise<void> {
    deleteRows(this.tables.idempotencyKeys, key => ids.includes(key.id));
  }
}
