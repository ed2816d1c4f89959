import { MAX_OFFICER_COUNT, type Project } from '@kosmark/domain';
import { difference, isEqual } from 'es-toolkit';
import type { Caller } from '../../../Context';
import { createValidationError } from '../../../shared/errors/validation';
import type { Transaction } from '../../../Stores';
import { diffFields, recordAudit } from '../../audit';
import { notifyAssignedOfficers } from './officerAssignments';
import { assertProjectOpen, lockReadableProject } from './projectAccess';
import { saveProjectChanges } from './saveProjectChanges';

async function saveOfficers(
  transaction: Transaction,
  caller: Caller,
  project: Project,
  assignedOfficerIds: string[],
): Promise<void> {
  assertProjectOpen(project);
  if (assignedOfficerIds.length > MAX_OFFICER_COUNT) {
    const cause = `project ${project.id} already has ${MAX_OFFICER_COUNT} officers`;
    throw createValidationError({}, 'projectIds', cause);
  }
  await saveProjectChanges(transaction, project, { assignedOfficerIds, updatedAt: caller.now });
  await recordAudit(transaction, caller, {
    action: 'edit',
    entity: 'project',
    entityId: project.id,
    entityLabel: project.code,
    projectId: project.id,
    ...diffFields(project, { assignedOfficerIds }),
  });
  const addedIds = difference(assignedOfficerIds, project.assignedOfficerIds);
  await notifyAssignedOfficers(transaction, caller, project.id, addedIds);
}

/** Skips a project whose officers `mapOfficerIds` leaves as they are, so a replay changes nothing. */
export async function reassignProjects(
  transaction: Transaction,
  caller: Caller,
  projectIds: string[],
  mapOfficerIds: (officerIds: string[]) => string[],
): Promise<void> {
  // A fixed lock order prevents a deadlock between concurrent calls.
  for (const projectId of projectIds.toSorted()) {
    const project = await lockReadableProject(transaction, caller.actor, projectId);
    const officerIds = mapOfficerIds(project.assignedOfficerIds);
    if (!isEqual(officerIds, project.assignedOfficerIds)) {
      await saveOfficers(transaction, caller, project, officerIds);
    }
  }
}
