import {
  findNextMilestone,
  formatDate,
  type CalendarDate,
  type Milestone,
  type Project,
} from '@kosmark/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useToday } from '../../../shared/hooks';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../../../shared/ui';

const MILESTONE_STATES = {
  reached: { label: 'Reached', icon: Check, tone: 'success' },
  late: { label: 'Late', icon: Clock, tone: 'warning' },
  next: { label: 'Next', icon: Flag, tone: 'info' },
  upcoming: { label: 'Upcoming', icon: Flag, tone: 'neutral' },
} as const;

function getMilestoneState(
  milestone: Milestone,
  { milestones, physicalPct }: Project,
  today: CalendarDate,
): keyof typeof MILESTONE_STATES {
  if (physicalPct >= milestone.cumulativePct) {
    return 'reached';
  }
  if (milestone.date < today) {
    return 'late';
  }
  return milestone === findNextMilestone(milestones, physicalPct) ? 'next' : 'upcoming';
}

export function MilestoneSection({ project }: { project: Project }): ReactElement {
  const today = useToday();
  return (
    <>
      <SectionHeader title="Milestones" />
      <RowGroup>
        {project.milestones.map(milestone => {
          const { label, ...tile } = MILESTONE_STATES[getMilestoneState(milestone, project, today)];
          return (
            <ListRow
              key={milestone.date}
              title={milestone.name}
              subtitle={`${label} · ${milestone.cumulativePct}% by ${formatDate(milestone.date)}`}
              leading={<IconTile {...tile} />}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
