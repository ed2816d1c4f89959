import {
  getSignedAmount,
  isOfficeUser,
  subtractAmounts,
  sumAmounts,
  type Actor,
  type AuditValues,
  type FinancialEntry,
  type Project,
  type Timestamp,
} from '@kosmark/domain';
import { pick } from 'es-toolkit';
import { assertPermitted } from '../../../shared/errors/assertions';
import type { Transaction } from '../../../Stores';
import { lockReadableRecord, publishProjectEvent, saveProjectChanges } from '../../projects';
import type { StoredEntry } from './FinancialEntryStore';

type EntryFields = Pick<FinancialEntry, 'date' | 'amount' | 'type' | 'refNo'>;

interface EntryChange {
  entryId: string;
  /** Absent for a create. */
  previousEntry?: EntryFields;
  /** Absent for a delete. */
  newEntry?: EntryFields;
  changedAt: Timestamp;
}

export function assertCanWriteEntries(actor: Actor): void {
  assertPermitted(isOfficeUser(actor), actor, 'write a financial entry');
}

export async function lockWritableEntry(
  transaction: Transaction,
  actor: Actor,
  entryId: string,
): Promise<{ project: Project; entry: StoredEntry }> {
  const { project, record } = await lockReadableRecord(transaction, actor, {
    entity: 'financial_entry',
    id: entryId,
    findRecord: id => transaction.financialEntries.findEntry(id),
  });
  assertCanWriteEntries(actor);
  return { project, entry: record };
}

export function getAuditedFields(entry: EntryFields): AuditValues {
  return pick(entry, ['date', 'amount', 'type', 'refNo']);
}

/** Adjusts the locked project's `spentAmount` by the change, and publishes the entry's event. */
export async function applyEntryChange(
  transaction: Transaction,
  project: Project,
  { entryId, previousEntry, newEntry, changedAt }: EntryChange,
): Promise<void> {
  const difference = subtractAmounts(
    newEntry ? getSignedAmount(newEntry) : '0',
    previousEntry ? getSignedAmount(previousEntry) : '0',
  );
  await saveProjectChanges(transaction, project, {
    spentAmount: sumAmounts([project.spentAmount, difference]),
    updatedAt: changedAt,
  });
  publishProjectEvent(transaction, project, 'financial_entry', entryId);
}
