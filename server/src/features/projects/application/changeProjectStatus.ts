import {
  ApiError,
  canAdminister,
  getStatusAfterTransition,
  type FlaggedProject,
  type StatusTransition,
} from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import { assertPermitted } from '../../../shared/errors/assertions';
import { diffFields, recordAudit } from '../../audit';
import { lockReadableProject } from './projectAccess';
import { readFlaggedProject } from './readProjects';
import { recordStatusChange } from './recordStatusChange';
import { saveProjectChanges } from './saveProjectChanges';

export function changeProjectStatus(
  context: RequestContext,
  projectId: string,
  transition: StatusTransition,
  remarks: string | null,
): Promise<FlaggedProject> {
  const { actor, now } = context;
  return context.runInTransaction(async transaction => {
    const project = await lockReadableProject(transaction, actor, projectId);
    assertPermitted(canAdminister(actor), actor, `${transition} a project`);
    const status = getStatusAfterTransition(project, transition);
    if (!status) {
      throw new ApiError(
        'invalid_transition',
        `Cannot ${transition} project ${projectId} in status ${project.status}`,
      );
    }

    const changes = await recordStatusChange(transaction, project, {
      status,
      remarks,
      effectiveAt: now,
    });
    await saveProjectChanges(transaction, project, { ...changes, updatedAt: now });
    await recordAudit(transaction, context, {
      action: transition,
      entity: 'project',
      entityId: projectId,
      entityLabel: project.code,
      projectId,
      ...diffFields(project, changes),
    });
    return readFlaggedProject(transaction, context, projectId);
  });
}
