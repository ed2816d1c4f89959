import {
  addAttentionFlags,
  canAdminister,
  findScheduleViolations,
  getCalendarDate,
  type CreateProjectInput,
  type FlaggedProject,
  type OptionalCoordinates,
  type Timestamp,
} from '@kosmark/domain';
import { omit } from 'es-toolkit';
import type { Caller, RequestContext } from '../../../Context';
import { assertPermitted } from '../../../shared/errors/assertions';
import { assertNoViolations } from '../../../shared/errors/validation';
import type { Creation } from '../../../shared/idempotency/claimRecordId';
import { createRecordOnce } from '../../../shared/idempotency/createRecordOnce';
import type { Transaction } from '../../../Stores';
import { recordAudit } from '../../audit';
import { assertOfficersAssignable, notifyAssignedOfficers } from './officerAssignments';
import type { NewProject } from './ProjectStore';
import { publishProjectEvent } from './publishProjectEvent';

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

async function addProject(
  transaction: Transaction,
  caller: Caller,
  input: CreateProjectInput,
): Promise<void> {
  await assertOfficersAssignable(transaction, input.assignedOfficerIds);
  await transaction.projects.insertProject(buildNewProject(input, caller.now));
  await notifyAssignedOfficers(transaction, caller, input.id, input.assignedOfficerIds);
  await recordAudit(transaction, caller, {
    action: 'create',
    entity: 'project',
    entityId: input.id,
    entityLabel: input.code,
    projectId: input.id,
    newValues: omit(input, ['id']),
  });
  publishProjectEvent(transaction, input, 'project', input.id);
}

export async function createProject(
  context: RequestContext,
  input: CreateProjectInput,
): Promise<Creation<FlaggedProject>> {
  const { actor, now } = context;
  assertPermitted(canAdminister(actor), actor, 'create a project');
  assertNoViolations(input, findScheduleViolations(input));

  const { record, isReplay } = await createRecordOnce(context, 'project', input, {
    addRecord: transaction => addProject(transaction, context, input),
    findRecord: transaction => transaction.projects.findProject(input.id),
  });
  return { record: addAttentionFlags(record, getCalendarDate(now)), isReplay };
}
