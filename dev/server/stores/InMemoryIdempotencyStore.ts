import type { IdempotencyStore } from '../../../server/src/shared/idempotency/IdempotencyStore';
import type { Tables } from './tables';

export class InMemoryIdempotencyStore implements IdempotencyStore {
  constructor(private readonly tables: Tables) {}

  async claimId(id: string, contentHash: string): Promise<string | null> {
    const storedKey = this.tables.idempotencyKeys.get(id);
    if (!storedKey) {
      this.tables.idempotencyKeys.set(id, { id, contentHash });
    }
    return storedKey?.contentHash ?? null;
  }
}
