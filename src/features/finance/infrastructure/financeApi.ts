import { financialEntrySchema, type FinancialEntry } from '@kosmark/domain';
import {
  createProjectKey,
  type ApiQuery,
  type OfflineCaches,
} from '../../../shared/infrastructure';

export const ENTRIES_URL = '/financial-entries';

/** Every entry of the project, newest date first. */
export function createEntriesQuery(projectId: string): ApiQuery<FinancialEntry[]> {
  return {
    queryKey: createProjectKey(projectId, 'finance'),
    fetchData: api => api.getAllPages(ENTRIES_URL, financialEntrySchema, { projectId }),
  };
}

export async function prefetchFinance(
  { queryStore }: OfflineCaches,
  projectId: string,
): Promise<void> {
  await queryStore.prefetchData(createEntriesQuery(projectId));
}
