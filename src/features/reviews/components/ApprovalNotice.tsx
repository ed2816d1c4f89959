import { isLowerThanApproved, isProjectClosed } from '@kosmark/domain';
import Lock from 'lucide-react-native/icons/lock';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useCurrentUser } from '../../../shared/hooks';
import { Notice } from '../../../shared/ui';
import type { UpdateProps } from '../../updates';

/** Explains what prevents a plain approval of a submitted update. */
export function ApprovalNotice({ project, update }: UpdateProps): ReactElement | null {
  const user = useCurrentUser();
  if (update.authorId === user.id) {
    return (
      <Notice
        tone="info"
        icon={UserRound}
        title="This is your own update"
        message="Another reviewer must approve or return it."
      />
    );
  }
  if (isProjectClosed(project)) {
    return (
      <Notice
        tone="accent"
        icon={Lock}
        title="The project is closed"
        message="Return this update, or ask an administrator to reopen the project."
      />
    );
  }
  if (isLowerThanApproved(update, project)) {
    return (
      <Notice
        tone="warning"
        icon={TrendingDown}
        title="Lower than approved"
        message={`${update.physicalPct}% is below the approved ${project.physicalPct}%, so approving it needs your override.`}
      />
    );
  }
  return null;
}
