import { HINDRANCE_CAUSE_LABELS, type EditHindranceInput, type Hindrance } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import { diffFields, recordAudit } from '../../audit';
import { lockReadableRecord } from '../../projects';
import { applyHindranceChange, assertHindranceWritable } from './hindranceChanges';

export function editHindrance(
  context: RequestContext,
  hindranceId: string,
  input: EditHindranceInput,
): Promise<Hindrance> {
  return context.runInTransaction(async transaction => {
    const { project, record: hindrance } = await lockReadableRecord(transaction, context.actor, {
      entity: 'hindrance',
      id: hindranceId,
      findRecord: id => transaction.hindrances.findHindrance(id),
    });
    const editedHindrance = { ...hindrance, ...input };
    assertHindranceWritable(context, project, editedHindrance);

    const diff = diffFields(hindrance, input);
    if (diff) {
      await transaction.hindrances.updateHindrance(hindranceId, input);
      await applyHindranceChange(transaction, project, hindranceId);
      await recordAudit(transaction, context, {
        action: 'edit',
        entity: 'hindrance',
        entityId: hindranceId,
        entityLabel: HINDRANCE_CAUSE_LABELS[editedHindrance.cause],
        projectId: project.id,
        ...diff,
      });
    }
    return editedHindrance;
  });
}
