import type { Project } from '@kosmark/domain';
import { v7 as createTimeOrderedId } from 'uuid';
import type { Transaction } from '../../../Stores';
import type { ProjectChanges, StatusChange } from './ProjectStore';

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
