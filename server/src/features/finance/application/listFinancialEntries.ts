import type { FinancialEntry, Page, PageQuery } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import { readPage } from '../../../shared/pagination';
import { getListScope } from '../../projects';

export async function listFinancialEntries(
  { stores, actor }: RequestContext,
  { projectId, ...pageQuery }: PageQuery & { projectId?: string },
): Promise<Page<FinancialEntry>> {
  const filter = await getListScope(stores, actor, projectId);
  return readPage(pageQuery, 'date', range => stores.financialEntries.listEntries(filter, range));
}
