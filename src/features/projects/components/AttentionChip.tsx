import {
  ATTENTION_FLAG_LABELS,
  countDaysBetween,
  type AttentionFlag,
  type Project,
} from '@kosmark/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Clock from 'lucide-react-native/icons/clock';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useToday } from '../../../shared/hooks';
import { Chip, formatCount, type IconComponent, type Tone } from '../../../shared/ui';

export const ATTENTION_FLAG_STYLES: Record<AttentionFlag, { icon: IconComponent; tone: Tone }> = {
  overdue: { icon: CalendarX, tone: 'danger' },
  over_budget: { icon: IndianRupee, tone: 'danger' },
  behind_schedule: { icon: Clock, tone: 'warning' },
  spending_ahead: { icon: TrendingUp, tone: 'warning' },
  no_recent_update: { icon: CameraOff, tone: 'neutral' },
};

export function AttentionChip({
  flag,
  project,
}: {
  flag: AttentionFlag;
  project: Project;
}): ReactElement {
  const today = useToday();
  const label =
    flag === 'overdue'
      ? `${formatCount(countDaysBetween(project.targetDate, today), 'day')} overdue`
      : ATTENTION_FLAG_LABELS[flag];
  return <Chip label={label} {...ATTENTION_FLAG_STYLES[flag]} />;
}
