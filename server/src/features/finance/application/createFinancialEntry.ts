import type { CreateFinancialEntryInput, FinancialEntry } from '@kosmark/domain';
import type { Caller, RequestContext } from '../../../Context';
import { assertPastDate } from '../../../shared/errors/validation';
import type { Creation } from '../../../shared/idempotency/claimRecordId';
import { createRecordOnce } from '../../../shared/idempotency/createRecordOnce';
import type { Transaction } from '../../../Stores';
import { recordAudit } from '../../audit';
import { assertProjectOpen, lockReadableProject } from '../../projects';
import { applyEntryChange, assertCanWriteEntries, getAuditedFields } from './entryChanges';

async function addEntry(
  transaction: Transaction,
  caller: Caller,
  input: CreateFinancialEntryInput,
): Promise<void> {
  const { actor, now } = caller;
  const project = await lockReadableProject(transaction, actor, input.projectId);
  assertCanWriteEntries(actor);
  assertProjectOpen(project);
  assertPastDate(input, 'date', now);

  await transaction.financialEntries.insertEntry({
    ...input,
    enteredBy: actor.id,
    isImported: false,
    createdAt: now,
    deletedAt: null,
  });
  await applyEntryChange(transaction, project, {
    entryId: input.id,
    newEntry: input,
    changedAt: now,
  });
  await recordAudit(transaction, caller, {
    action: 'create',
    entity: 'financial_entry',
    entityId: input.id,
    entityLabel: input.refNo,
    projectId: project.id,
    newValues: getAuditedFields(input),
  });
}

export function createFinancialEntry(
  context: RequestContext,
  input: CreateFinancialEntryInput,
): Promise<Creation<FinancialEntry>> {
  return createRecordOnce(context, 'financial_entry', input, {
    addRecord: transaction => addEntry(transaction, context, input),
    findRecord: transaction => transaction.financialEntries.findEntry(input.id),
  });
}
