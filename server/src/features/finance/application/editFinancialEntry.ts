import type { EditFinancialEntryInput, FinancialEntry } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import { createNotFoundError } from '../../../shared/errors/assertions';
import { assertPastDate } from '../../../shared/errors/validation';
import { diffFields, recordAudit } from '../../audit';
import { assertProjectOpen } from '../../projects';
import { applyEntryChange, lockWritableEntry } from './entryChanges';

export function editFinancialEntry(
  context: RequestContext,
  entryId: string,
  input: EditFinancialEntryInput,
): Promise<FinancialEntry> {
  const { actor, now } = context;
  return context.runInTransaction(async transaction => {
    const { project, entry } = await lockWritableEntry(transaction, actor, entryId);
    if (entry.deletedAt) {
      throw createNotFoundError('financial_entry', entryId);
    }
    assertProjectOpen(project);
    assertPastDate(input, 'date', now);

    const editedEntry = { ...entry, ...input };
    const diff = diffFields(entry, input);
    if (diff) {
      await transaction.financialEntries.updateEntry(entryId, input);
      await applyEntryChange(transaction, project, {
        entryId,
        previousEntry: entry,
        newEntry: editedEntry,
        changedAt: now,
      });
      await recordAudit(transaction, context, {
        action: 'edit',
        entity: 'financial_entry',
        entityId: entryId,
        entityLabel: editedEntry.refNo,
        projectId: project.id,
        ...diff,
      });
    }
    return editedEntry;
  });
}
