import { PROJECT_STATUS_LABELS, type ProjectFilter } from '@kosmark/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { Button, createOptions, formatCount, RowGroup, Text } from '../../../shared/ui';
import { StatusDot } from '../../projects';

interface MapLegendProps {
  filter: ProjectFilter;
  /** The projects that match `filter` but have no pin. */
  unlocatedCount: number;
}

export function MapLegend({ filter, unlocatedCount }: MapLegendProps): ReactElement {
  const navigation = useAppNavigation();

  function openUnlocatedProjects(): void {
    navigation.navigate('FilteredProjects', {
      title: 'Location not set',
      filter: { ...filter, isLocationMissing: true },
    });
  }

  return (
    <RowGroup>
      <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 px-4 py-2.5">
        {createOptions(PROJECT_STATUS_LABELS).map(({ value, label }) => (
          <View key={value} className="flex-row items-center gap-1.5">
            <StatusDot status={value} />
            <Text size="caption" color="secondary" maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      {unlocatedCount > 0 && (
        <Button
          variant="link"
          icon={MapPinOff}
          label={`${formatCount(unlocatedCount, 'project')} without a location`}
          onPress={openUnlocatedProjects}
          className="px-4"
        />
      )}
    </RowGroup>
  );
}
