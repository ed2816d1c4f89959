import { formatDate, getCalendarDate, type Project } from '@kosmark/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useApiList } from '../../../shared/hooks';
import { formatCount, Notice } from '../../../shared/ui';
import { createPendingUpdatesQuery } from '../infrastructure/projectEditorApi';

export function PendingUpdatesNotice({ project }: { project: Project }): ReactElement {
  const pendingUpdates = useApiList(createPendingUpdatesQuery(project.id));
  const updateLines = pendingUpdates.items.map(
    ({ physicalPct, authorName, effectiveAt }) =>
      `${physicalPct}% by ${authorName}, ${formatDate(getCalendarDate(effectiveAt))}`,
  );
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={`${formatCount(project.pendingUpdateCount, 'update')} awaiting review`}
      message={[...updateLines, 'After closing, an update can be returned but not approved.'].join(
        '\n',
      )}
    />
  );
}
