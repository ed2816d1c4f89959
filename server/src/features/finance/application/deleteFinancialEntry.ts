import type { RequestContext } from '../../../Context';
import { recordAudit } from '../../audit';
import { assertProjectOpen } from '../../projects';
import { applyEntryChange, getAuditedFields, lockWritableEntry } from './entryChanges';

/** Deleting a deleted entry succeeds and changes nothing, so a retry is safe. */
export function deleteFinancialEntry(context: RequestContext, entryId: string): Promise<void> {
  const { actor, now } = context;
  return context.runInTransaction(async transaction => {
    const { project, entry } = await lockWritableEntry(transaction, actor, entryId);
    if (entry.deletedAt) {
      return;
    }
    assertProjectOpen(project);

    await transaction.financialEntries.updateEntry(entryId, { deletedAt: now });
    await applyEntryChange(transaction, project, { entryId, previousEntry: entry, changedAt: now });
    await recordAudit(transaction, context, {
      action: 'delete',
      entity: 'financial_entry',
      entityId: entryId,
      entityLabel: entry.refNo,
      projectId: project.id,
      previousValues: getAuditedFields(entry),
    });
  });
}
