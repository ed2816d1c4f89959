import { formatDate, getCalendarDate, type FlaggedProject } from '@kosmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, ProgressPair, Skeleton, Text } from '../../../shared/ui';
import { AttentionChip } from './AttentionChip';
import { StatusChip } from './StatusChip';
import { WORK_TYPE_ICONS } from './workTypeIcons';

export function ProjectCard({
  project,
  onPress,
}: {
  project: FlaggedProject;
  onPress: () => void;
}): ReactElement {
  const [mostSevereFlag] = project.attentionFlags;
  return (
    <Card onPress={onPress} className="gap-2.5">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={WORK_TYPE_ICONS[project.workType]} size={15} />
        <Text size="caption" weight="semibold" color="secondary" className="flex-1">
          {project.code}
        </Text>
        <StatusChip status={project.status} />
      </View>
      <Text size="title" weight="semibold" numberOfLines={3}>
        {project.name}
      </Text>
      <ProgressPair physicalPct={project.physicalPct} financialPct={project.financialPct} />
      <View className="flex-row flex-wrap items-center justify-between gap-2 pt-0.5">
        <Text size="caption" color="secondary">
          Updated {formatDate(getCalendarDate(project.updatedAt))}
        </Text>
        {mostSevereFlag && <AttentionChip flag={mostSevereFlag} project={project} />}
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
