import { hindranceSchema, type Hindrance } from '@kosmark/domain';
import {
  createProjectKey,
  type ApiQuery,
  type OfflineCaches,
} from '../../../shared/infrastructure';

export const HINDRANCES_URL = '/hindrances';

export function createHindrancesQuery(projectId: string): ApiQuery<Hindrance[]> {
  return {
    queryKey: createProjectKey(projectId, 'hindrances'),
    fetchData: api => api.getAllPages(HINDRANCES_URL, hindranceSchema, { projectId }),
  };
}

export async function prefetchHindrances(
  { queryStore }: OfflineCaches,
  projectId: string,
): Promise<void> {
  await queryStore.prefetchData(createHindrancesQuery(projectId));
}
