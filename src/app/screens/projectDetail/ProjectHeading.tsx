import type { FlaggedProject } from '@kosmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AttentionChip, StatusChip } from '../../../features/projects';
import { Text } from '../../../shared/ui';

export function ProjectHeading({ project }: { project: FlaggedProject }): ReactElement {
  return (
    <View className="gap-2.5 px-4 pb-1">
      <Text role="heading" size="heading" weight="bold">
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
