import type { Project } from '@kosmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** Names the project at the top of a screen that concerns one of its records. */
export function ProjectCaption({
  project,
}: {
  project: Pick<Project, 'code' | 'name'>;
}): ReactElement {
  return (
    <View accessible>
      <Text size="caption" weight="semibold" color="secondary">
        {project.code}
      </Text>
      <Text size="title" weight="semibold" numberOfLines={2}>
        {project.name}
      </Text>
    </View>
  );
}
