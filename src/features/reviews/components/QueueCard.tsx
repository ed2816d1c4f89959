import { formatRelativeDateTime, isProjectClosed, type ProgressUpdate } from '@kosmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentUser, useToday } from '../../../shared/hooks';
import { Card, Skeleton, Text, Thumbnail, useIsTextOversized } from '../../../shared/ui';
import { StatusChip, useProject } from '../../projects';
import { EvidenceChips, listPhotos, ProgressChange } from '../../updates';

export function QueueCard({
  update,
  onPress,
}: {
  update: ProgressUpdate;
  onPress: () => void;
}): ReactElement {
  const project = useProject(update.projectId);
  const isOwnUpdate = useCurrentUser().id === update.authorId;
  const today = useToday();
  const isTextOversized = useIsTextOversized();
  const [photo] = listPhotos(update);
  // During the first sync, the queue can arrive before its projects.
  if (!project) {
    return <QueueCardSkeleton />;
  }
  return (
    <Card onPress={onPress} className="gap-3">
      <View className="flex-row gap-3">
        {photo && !isTextOversized && <Thumbnail photo={photo} className="h-[72px] w-[72px]" />}
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text size="caption" weight="semibold" color="secondary" className="shrink">
              {project.code}
            </Text>
            {isProjectClosed(project) && <StatusChip status={project.status} />}
          </View>
          <Text weight="semibold" numberOfLines={3}>
            {project.name}
          </Text>
        </View>
      </View>
      <EvidenceChips flags={update.evidenceFlags} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Text size="label" weight="medium">
            {isOwnUpdate ? 'Your own update' : update.authorName}
          </Text>
          <Text size="caption" color="secondary">
            {formatRelativeDateTime(update.effectiveAt, today)}
          </Text>
        </View>
        <ProgressChange previousPct={project.physicalPct} pct={update.physicalPct} />
      </View>
    </Card>
  );
}

export function QueueCardSkeleton(): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <Skeleton className="h-[72px] w-[72px]" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-3 w-24" />
          <Skeleton className="h-4 w-full" />
          <Skeleton className="h-4 w-2/3" />
        </View>
      </View>
      <View className="flex-row justify-between">
        <Skeleton className="h-7 w-28" />
        <Skeleton className="h-7 w-24" />
      </View>
    </Card>
  );
}
