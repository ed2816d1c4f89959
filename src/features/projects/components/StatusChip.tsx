import { PROJECT_STATUS_LABELS, type ProjectStatus } from '@kosmark/domain';
import type { ReactElement } from 'react';
import { Chip, type Tone } from '../../../shared/ui';

const STATUS_TONES: Record<ProjectStatus, Tone> = {
  not_started: 'neutral',
  in_progress: 'info',
  stalled: 'warning',
  completed: 'success',
  closed: 'accent',
};

export function StatusChip({ status }: { status: ProjectStatus }): ReactElement {
  return <Chip label={PROJECT_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
