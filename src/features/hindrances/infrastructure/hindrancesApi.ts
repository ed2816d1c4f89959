import { hindranceSchema, type Hindrance } from '@kosmark/domain';
import {
  createProjectKey,
  type ApiCollection,
  type ApiQuery,
  type OfflineCaches,
} from '../../../shared/infrastructure';

const HINDRANCES_URL = '/hindrances';

export const HINDRANCE_COLLECTION: ApiCollection<Hindrance> = {
  entity: 'hindrance',
  url: HINDRANCES_URL,
  recordSchema: hindranceSchema,
};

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
