import type { User } from '@kosmark/domain';
import type { ReactElement } from 'react';
import type { ListState } from '../../../shared/hooks';
import { ErrorState, SkeletonList } from '../../../shared/ui';

/** For a list of users that is loading or has failed to load. */
export function UsersPlaceholder({ users }: { users: ListState<User> }): ReactElement {
  return users.status === 'error' ? (
    <ErrorState subject="the users" onRetry={users.refetchData} />
  ) : (
    <SkeletonList count={3} />
  );
}
