import {
  canContributeToProject,
  findHindranceViolations,
  getCalendarDate,
  hindranceCauseSchema,
  type Hindrance,
  type Project,
} from '@kosmark/domain';
import { intersection } from 'es-toolkit';
import type { Caller } from '../../../Context';
import { assertPermitted } from '../../../shared/errors/assertions';
import { assertNoViolations } from '../../../shared/errors/validation';
import type { Transaction } from '../../../Stores';
import { assertProjectOpen, publishProjectEvent, saveProjectChanges } from '../../projects';

export function assertHindranceWritable(
  { actor, now }: Caller,
  project: Project,
  hindrance: Pick<Hindrance, 'startDate' | 'clearedDate'>,
): void {
  assertPermitted(canContributeToProject(actor, project), actor, 'write a hindrance');
  assertProjectOpen(project);
  assertNoViolations(hindrance, findHindranceViolations(hindrance, getCalendarDate(now)));
}

/** Derives the locked project's `openHindranceCauses` again, and publishes the hindrance's event. */
export async function applyHindranceChange(
  transaction: Transaction,
  project: Project,
  hindranceId: string,
): Promise<void> {
  const openCauses = await transaction.hindrances.listOpenCauses(project.id);
  await saveProjectChanges(transaction, project, {
    openHindranceCauses: intersection(hindranceCauseSchema.options, openCauses),
  });
  publishProjectEvent(transaction, project, 'hindrance', hindranceId);
}
