import type { UserReference } from '@kosmark/domain';
import { sortBy, uniqBy } from 'es-toolkit/array';
import type { Option } from '../../../shared/ui';

/** Returns one option for each distinct officer, sorted by name. */
export function createOfficerOptions(officers: UserReference[]): Option<string>[] {
  const distinctOfficers = uniqBy(officers, officer => officer.id);
  return sortBy(distinctOfficers, ['name']).map(({ id, name }) => ({ value: id, label: name }));
}
