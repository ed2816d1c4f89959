import type { User } from '@kosmark/domain';
import { useApiList, type ListState } from '../../../shared/hooks';
import { USERS_QUERY } from '../infrastructure/usersApi';

/** Every user, by name. Only an administrator may call it. */
export function useUsers(): ListState<User> {
  return useApiList(USERS_QUERY);
}

/** Returns a phrase that fits the same sentences while the users are not loaded. */
export function useUserName(userId: string): string {
  return useUsers().items.find(user => user.id === userId)?.name ?? 'this officer';
}
