import type { Entity } from '@kosmark/domain';
import { invariant } from 'es-toolkit';
import type { RequestContext } from '../../Context';
import type { Transaction } from '../../Stores';
import { claimRecordId, type Creation } from './claimRecordId';

interface CreationSteps<CreatedRecord> {
  /** Checks permissions and writes the record. A replay skips it. */
  addRecord: (transaction: Transaction) => Promise<void>;
  /** Must check no permission, because a replay succeeds even after its author lost access. */
  findRecord: (transaction: Transaction) => Promise<CreatedRecord | null>;
}

/** Runs an idempotent create in one transaction, and returns the stored record. */
export function createRecordOnce<CreatedRecord>(
  { runInTransaction, actor }: RequestContext,
  entity: Entity,
  input: { id: string },
  { addRecord, findRecord }: CreationSteps<CreatedRecord>,
): Promise<Creation<CreatedRecord>> {
  return runInTransaction(async transaction => {
    const { isReplay } = await claimRecordId(transaction.idempotency, actor, entity, input);
    if (!isReplay) {
      await addRecord(transaction);
    }
    const record = await findRecord(transaction);
    invariant(record, `The claimed id ${input.id} has no ${entity} row`);
    return { record, isReplay };
  });
}
