import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { matchAnyValue } from '../database/queryFragments';
import { idempotencyKeys } from '../database/schema';
import type { IdempotencyStore } from './IdempotencyStore';

export function createPostgresIdempotencyStore(database: Database): IdempotencyStore {
  const insertKey = database
    .insert(idempotencyKeys)
    .values({ id: sql.placeholder('id'), contentHash: sql.placeholder('contentHash') })
    .onConflictDoNothing()
    .prepare('insert_idempotency_key');

  return {
    async claimId(id, contentHash) {
      const { rowCount } = await insertKey.execute({ id, contentHash });
      if (rowCount === 1) {
        return null;
      }
      const [row] = await database.select().from(idempotencyKeys).where(eq(idempotencyKeys.id, id));
      return row?.contentHash ?? null;
    },

    async releaseIds(ids) {
      await database
        .delete(idempotencyKeys)
        .where(matchAnyValue(idempotencyKeys.id, 'ids'))
        .execute({ ids });
    },
  };
}
