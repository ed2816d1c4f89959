import {
  formatDate,
  getCalendarDate,
  getCoordinates,
  type FlaggedProject,
  type Project,
} from '@kosmark/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Chip, Icon, ProgressPair, Skeleton, Text } from '../../../shared/ui';
import { AttentionChip } from './AttentionChip';
import { StatusChip } from './StatusChip';
import { WORK_TYPE_ICONS } from './workTypeIcons';

/** The code, status, name and progress, for a parent that spaces its children. */
export function ProjectCardBody({ project }: { project: Project }): ReactElement {
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-1.5">
        <View className="shrink flex-row items-center gap-1.5">
          <Icon icon={WORK_TYPE_ICONS[project.workType]} size={15} />
          <Text size="caption" weight="semibold" color="secondary" className="shrink">
            {project.code}
          </Text>
        </View>
        <StatusChip status={project.status} />
      </View>
      <Text size="title" weight="semibold" numberOfLines={3}>
        {project.name}
      </Text>
      <ProgressPair physicalPct={project.physicalPct} financialPct={project.financialPct} />
    </>
  );
}

interface ProjectCardProps {
  project: FlaggedProject;
  /** The value by which the list is sorted, when the card does not show it already. */
  sortValue: string | null;
  onPress: () => void;
}

export function ProjectCard({ project, sortValue, onPress }: ProjectCardProps): ReactElement {
  const chips = project.attentionFlags.map(flag => (
    <AttentionChip key={flag} flag={flag} project={project} />
  ));
  if (!getCoordinates(project)) {
    chips.push(<Chip key="location" label="Location not set" tone="neutral" icon={MapPinOff} />);
  }
  return (
    <Card onPress={onPress} className="gap-2.5">
      <ProjectCardBody project={project} />
      <View className="flex-row flex-wrap items-center justify-between gap-2 pt-0.5">
        <Text size="caption" color="secondary">
          Updated {formatDate(getCalendarDate(project.updatedAt))}
        </Text>
        {sortValue !== null && (
          <Text size="caption" weight="semibold">
            {sortValue}
          </Text>
        )}
        {chips.length > 0 && <View className="max-w-full flex-row flex-wrap gap-1.5">{chips}</View>}
      </View>
    </Card>
  );
}

export function ProjectCardSkeleton(): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row justify-between">
        <Skeleton className="h-5 w-28" />
        <Skeleton className="h-5 w-20" />
      </View>
      <Skeleton className="h-4 w-full" />
      <Skeleton className="h-4 w-2/3" />
      <View className="flex-row gap-4">
        <Skeleton className="h-7 flex-1" />
        <Skeleton className="h-7 flex-1" />
      </View>
      <Skeleton className="h-3 w-32" />
    </Card>
  );
}
