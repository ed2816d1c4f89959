import { buildFinancialHistory, buildPhysicalHistory, type ProgressHistory } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import { getReadableProject } from './projectAccess';

export async function getProgressHistory(
  { stores, actor }: RequestContext,
  projectId: string,
): Promise<ProgressHistory> {
  const project = await getReadableProject(stores, actor, projectId);
  const [approvals, entries] = await Promise.all([
    stores.updates.listApprovals(projectId),
    stores.financialEntries.listDatedAmounts(projectId),
  ]);
  return {
    physical: buildPhysicalHistory(approvals),
    financial: buildFinancialHistory(entries, project.sanctionedCost),
  };
}
