import type { ReactElement } from 'react';
import { Chip, type ChipProps } from '../../../shared/ui';
import type { OutboxState } from '../application/outboxItem';

const STATE_CHIPS: Record<OutboxState, ChipProps> = {
  draft: { label: 'Draft', tone: 'warning' },
  queued: { label: 'Queued', tone: 'neutral' },
  uploading: { label: 'Uploading', tone: 'info' },
  failed: { label: 'Failed', tone: 'danger' },
};

export function OutboxStateChip({ state }: { state: OutboxState }): ReactElement {
  return <Chip {...STATE_CHIPS[state]} />;
}
