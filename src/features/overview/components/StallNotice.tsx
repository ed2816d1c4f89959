import { formatDate, getCalendarDate, type Project } from '@kosmark/domain';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { Notice } from '../../../shared/ui';

export function StallNotice({ project }: { project: Project }): ReactElement {
  const { stalledAt, stallRemarks } = project;
  return (
    <Notice
      tone="warning"
      icon={CirclePause}
      title={stalledAt ? `Stalled since ${formatDate(getCalendarDate(stalledAt))}` : 'Stalled'}
      message={stallRemarks ?? ''}
    />
  );
}
