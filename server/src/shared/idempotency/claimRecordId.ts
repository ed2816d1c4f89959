import type { Actor, Entity } from '@kosmark/domain';
import { hash } from 'node:crypto';
import { createIdConflictError } from '../errors/assertions';
import type { IdempotencyStore } from './IdempotencyStore';

export interface Creation<CreatedRecord> {
  record: CreatedRecord;
  isReplay: boolean;
}

/**
 * The first step of every create. A replay has the same id, author and content as an earlier
 * create; other content under that id throws `id_conflict`. `content` must hold no secret.
 * The stored hashes depend on the fields of `content` and their order, so neither may change.
 */
export async function claimRecordId(
  store: IdempotencyStore,
  actor: Actor,
  entity: Entity,
  content: { id: string },
): Promise<{ isReplay: boolean }> {
  const contentHash = hash('sha256', JSON.stringify([entity, actor.id, content]), 'base64url');
  const storedHash = await store.claimId(content.id, contentHash);
  if (storedHash !== null && storedHash !== contentHash) {
    throw createIdConflictError(content.id);
  }
  return { isReplay: storedHash !== null };
}
