import type { Entity, Project } from '@kosmark/domain';
import type { Transaction } from '../../../Stores';

/** Publishes a change of the project, or of one of its records, to everyone who may read it. */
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
