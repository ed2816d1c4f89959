import type { Role, User } from '@kosmark/domain';
import { useState } from 'react';
import type { ListState } from '../../../shared/hooks';
import { useUsers } from './useUsers';

interface UserFilter {
  searchText: string;
  roles: Role[];
}

const EMPTY_FILTER: UserFilter = { searchText: '', roles: [] };

interface UserListViewModel {
  matchingUsers: ListState<User>;
  filter: UserFilter;
  setFilter: (filter: UserFilter) => void;
  clearFilter: () => void;
}

export function useUserList(): UserListViewModel {
  const users = useUsers();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const searchTerm = filter.searchText.trim().toLowerCase();
  const items = users.items.filter(
    ({ name, email, role }) =>
      `${name} ${email}`.toLowerCase().includes(searchTerm) &&
      (filter.roles.length === 0 || filter.roles.includes(role)),
  );
  return {
    matchingUsers: { ...users, items },
    filter,
    setFilter,
    clearFilter: () => setFilter(EMPTY_FILTER),
  };
}
