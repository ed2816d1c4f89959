import { HINDRANCE_CAUSE_LABELS, type CreateHindranceInput, type Hindrance } from '@kosmark/domain';
import { omit } from 'es-toolkit';
import type { Caller, RequestContext } from '../../../Context';
import type { Creation } from '../../../shared/idempotency/claimRecordId';
import { createRecordOnce } from '../../../shared/idempotency/createRecordOnce';
import type { Transaction } from '../../../Stores';
import { recordAudit } from '../../audit';
import { notifyProjectReaders } from '../../notifications';
import { lockReadableProject } from '../../projects';
import { applyHindranceChange, assertHindranceWritable } from './hindranceChanges';

async function addHindrance(
  transaction: Transaction,
  caller: Caller,
  input: CreateHindranceInput,
): Promise<void> {
  const { actor, now } = caller;
  const project = await lockReadableProject(transaction, actor, input.projectId);
  assertHindranceWritable(caller, project, input);

  await transaction.hindrances.insertHindrance({ ...input, authorId: actor.id, createdAt: now });
  await applyHindranceChange(transaction, project, input.id);
  await recordAudit(transaction, caller, {
    action: 'create',
    entity: 'hindrance',
    entityId: input.id,
    entityLabel: HINDRANCE_CAUSE_LABELS[input.cause],
    projectId: project.id,
    newValues: omit(input, ['id', 'projectId']),
  });
  await notifyProjectReaders(
    transaction,
    caller,
    project,
    { userIds: project.assignedOfficerIds, shouldIncludeOffice: true },
    { kind: 'hindrance_added', excerpt: input.remarks },
  );
}

export function createHindrance(
  context: RequestContext,
  input: CreateHindranceInput,
): Promise<Creation<Hindrance>> {
  return createRecordOnce(context, 'hindrance', input, {
    addRecord: transaction => addHindrance(transaction, context, input),
    findRecord: transaction => transaction.hindrances.findHindrance(input.id),
  });
}
