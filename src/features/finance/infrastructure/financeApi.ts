import { financialEntrySchema, type FinancialEntry } from '@kosmark/domain';
import {
  createProjectKey,
  type ApiClient,
  type ApiCollection,
  type ApiQuery,
  type OfflineCaches,
} from '../../../shared/infrastructure';

const ENTRIES_URL = '/financial-entries';

export const ENTRY_COLLECTION: ApiCollection<FinancialEntry> = {
  entity: 'financial_entry',
  url: ENTRIES_URL,
  recordSchema: financialEntrySchema,
};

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

export function deleteEntry(api: ApiClient, entryId: string): Promise<void> {
  return api.sendCommand('DELETE', `${ENTRIES_URL}/${entryId}`);
}
