import type { ProjectFilter } from '@kosmark/domain';
import { chunk } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import {
  formatCount,
  IconTile,
  SectionHeader,
  Text,
  type IconComponent,
  type Tone,
} from '../../../shared/ui';
import { useProjectListNavigation } from '../hooks/useProjectListNavigation';

/** Above it, a label's longest word no longer fits half of the screen. */
const MAX_FONT_SCALE_FOR_TWO_COLUMNS = 1.3;

export interface CountTileProps {
  label: string;
  projectCount: number;
  /** Selects the counted projects. */
  filter: ProjectFilter;
  icon: IconComponent;
  tone: Tone;
}

function CountTile({ label, projectCount, filter, icon, tone }: CountTileProps): ReactElement {
  const openProjectList = useProjectListNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${formatCount(projectCount, 'project')}`}
      onPress={() => openProjectList(label, filter)}
      className="flex-1 flex-row items-center gap-2.5 rounded-2xl border border-border bg-card py-3 pl-3 pr-2 active:opacity-70"
    >
      <IconTile icon={icon} tone={projectCount > 0 ? tone : 'neutral'} />
      <View className="flex-1">
        <Text size="heading" weight="bold">
          {projectCount}
        </Text>
        <Text size="caption" color="secondary">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export function CountTiles({
  title,
  tiles,
}: {
  title: string;
  tiles: CountTileProps[];
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnCount = fontScale > MAX_FONT_SCALE_FOR_TWO_COLUMNS ? 1 : 2;
  return (
    <>
      <SectionHeader title={title} />
      {chunk(tiles, columnCount).map((rowTiles, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3">
          {rowTiles.map(tile => (
            <CountTile key={tile.label} {...tile} />
          ))}
        </View>
      ))}
    </>
  );
}
