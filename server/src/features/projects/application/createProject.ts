import {
  canAdminister,
  findScheduleViolations,
  type CreateProjectInput,
  type FlaggedProject,
  type OptionalCoordinates,
  type Timestamp,
} from '@kosmark/domain';
import { omit } from 'es-toolkit';
import type { RequestContext } from '../../../Context';
import { assertPermitted } from '../../../shared/errors/assertions';
import { assertNoViolations } from '../../../shared/errors/validation';
import { claimRecordId, type Creation } from '../../../shared/idempotency/claimRecordId';
import { recordAudit } from '../../audit';
import { assignOfficers } from './assignOfficers';
import type { NewProject } from './ProjectStore';
import { getFlaggedProject } from './readProjects';
import { publishProjectEvent } from './saveProjectChanges';

export function buildNewProject(
  fields: Omit<CreateProjectInput, 'lat' | 'lng'> & OptionalCoordinates,
  now: Timestamp,
): NewProject {
  return {
    ...fields,
    revisions: [],
    status: 'not_started',
    stalledAt: null,
    stallRemarks: null,
    physicalPct: 0,
    financialPct: 0,
    spentAmount: '0.00',
    lastProgressAt: null,
    pendingUpdateCount: 0,
    openHindranceCauses: [],
    version: 1,
    createdAt: now,
    updatedAt: now,
  };
}

export async function createProject(
  context: RequestContext,
  input: CreateProjectInput,
): Promise<Creation<FlaggedProject>> {
  const { actor } = context;
  assertPermitted(canAdminister(actor), actor, 'create a project');
  assertNoViolations(input, findScheduleViolations(input));

  return context.runInTransaction(async transaction => {
    const { isReplay } = await claimRecordId(transaction.idempotency, actor, 'project', input);
    if (!isReplay) {
      await transaction.projects.insertProject(buildNewProject(input, context.now));
      await assignOfficers(transaction, context, input.id, input.assignedOfficerIds);
      await recordAudit(transaction, context, {
        action: 'create',
        entity: 'project',
        entityId: input.id,
        entityLabel: input.code,
        projectId: input.id,
        newValues: omit(input, ['id']),
      });
      publishProjectEvent(transaction, input, 'project', input.id);
    }
    return { record: await getFlaggedProject(transaction, context, input.id), isReplay };
  });
}
