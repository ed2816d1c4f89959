import type { RowOutcome } from '@kosmark/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ChipProps } from '../../../shared/ui';

export const OUTCOME_STYLES: Record<RowOutcome, Required<ChipProps>> = {
  imported: { label: 'New', tone: 'success', icon: CircleCheck },
  rejected: { label: 'Rejected', tone: 'danger', icon: CircleX },
  skipped: { label: 'Skipped', tone: 'warning', icon: CopyCheck },
  ignored: { label: 'Ignored', tone: 'neutral', icon: Sigma },
};
