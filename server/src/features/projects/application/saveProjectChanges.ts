import { calculateFinancialPct, type Project } from '@kosmark/domain';
import { union } from 'es-toolkit';
import type { Transaction } from '../../../Stores';
import type { ProjectChanges } from './ProjectStore';
import { publishProjectEvent } from './publishProjectEvent';

/** Saves `changes` to a locked project, derives `financialPct` and increments `version`. */
export async function saveProjectChanges(
  transaction: Transaction,
  project: Project,
  changes: ProjectChanges,
): Promise<void> {
  const { spentAmount, sanctionedCost, assignedOfficerIds } = { ...project, ...changes };
  await transaction.projects.updateProject(project.id, {
    ...changes,
    financialPct: calculateFinancialPct(spentAmount, sanctionedCost),
    version: project.version + 1,
  });
  // An officer whom `changes` unassigns also receives the event.
  const audienceIds = union(project.assignedOfficerIds, assignedOfficerIds);
  publishProjectEvent(
    transaction,
    { id: project.id, assignedOfficerIds: audienceIds },
    'project',
    project.id,
  );
}

/** For a write to a locked project's record that changes no field of the project. */
export function incrementProjectVersion(transaction: Transaction, project: Project): Promise<void> {
  return saveProjectChanges(transaction, project, {});
}
