import { calculateFinancialPct, type Entity, type Project } from '@kosmark/domain';
import { union } from 'es-toolkit';
import { v7 as createTimeOrderedId } from 'uuid';
import type { Transaction } from '../../../Stores';
import type { ProjectChanges, StatusChange } from './ProjectStore';

/** Announces a change of the project, or of one of its records, to everyone who may read it. */
export function publishProjectEvent(
  transaction: Transaction,
  project: Pick<Project, 'id' | 'assignedOfficerIds'>,
  entity: Entity,
  id: string,
): void {
  transaction.publishEvents([
    {
      type: 'record_changed',
      change: { entity, id, projectId: project.id },
      audience: { group: 'all_project_readers', userIds: project.assignedOfficerIds },
    },
  ]);
}

/**
 * Saves `changes` to a locked project, derives `financialPct` and increments `version`. Every write
 * to a record of the project calls it, even without changes, so that clients catch up on it.
 */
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
  // An officer who has just lost the project also receives the event.
  const audienceIds = union(project.assignedOfficerIds, assignedOfficerIds);
  publishProjectEvent(
    transaction,
    { id: project.id, assignedOfficerIds: audienceIds },
    'project',
    project.id,
  );
}

/** Adds `change` to the status history, and returns the project fields that it changes. */
export async function recordStatusChange(
  transaction: Transaction,
  project: Project,
  change: Pick<StatusChange, 'status' | 'remarks' | 'effectiveAt'>,
): Promise<ProjectChanges> {
  if (change.status === project.status) {
    return {};
  }
  await transaction.projects.insertStatusChange({
    ...change,
    id: createTimeOrderedId(),
    projectId: project.id,
  });
  const isStalled = change.status === 'stalled';
  return {
    status: change.status,
    stalledAt: isStalled ? change.effectiveAt : null,
    stallRemarks: isStalled ? change.remarks : null,
  };
}
