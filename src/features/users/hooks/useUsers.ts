import { userSchema, type User } from '@kosmark/domain';
import { sortBy } from 'es-toolkit/array';
import { useApiList, type ListState } from '../../../shared/hooks';
import { createDivisionKey, type ApiQuery } from '../../../shared/infrastructure';

const USERS_QUERY: ApiQuery<User[]> = {
  queryKey: createDivisionKey('users'),
  fetchData: async api =>
    sortBy(await api.getAllPages('/users', userSchema), [user => user.name.toLowerCase()]),
};

/** Every user, by name. Only an administrator may call it. */
export function useUsers(): ListState<User> {
  return useApiList(USERS_QUERY);
}
