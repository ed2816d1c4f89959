import type { User } from '@kosmark/domain';
import { useApiList, type ListState } from '../../../shared/hooks';
import { USERS_QUERY } from '../infrastructure/usersApi';

/** Every user, by name. Only an administrator may call it. */
export function useUsers(): ListState<User> {
  return useApiList(USERS_QUERY);
}
