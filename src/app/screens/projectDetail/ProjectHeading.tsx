import type { FlaggedProject } from '@kosmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AttentionChip, StatusChip } from '../../../features/projects';
import { Text, useIsTextOversized } from '../../../shared/ui';

/** A longer name would fill a small screen at the heading size. */
const MAX_LARGE_NAME_LENGTH = 140;

export function ProjectHeading({ project }: { project: FlaggedProject }): ReactElement {
  const isTextOversized = useIsTextOversized();
  const isCompact = isTextOversized || project.name.length > MAX_LARGE_NAME_LENGTH;
  return (
    <View className="gap-2.5 px-4 pb-1">
      <Text
        role="heading"
        size={isCompact ? 'body' : 'heading'}
        weight={isCompact ? 'semibold' : 'bold'}
      >
        {project.name}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <StatusChip status={project.status} />
        {project.attentionFlags.map(flag => (
          <AttentionChip key={flag} flag={flag} project={project} />
        ))}
      </View>
    </View>
  );
}
