import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, IconTile, Text, type IconComponent, type Tone } from '../../../shared/ui';
import type { LocationSummary } from '../application/describeLocation';
import type { DraftEditor } from '../application/DraftEditor';
import { useVisitLocation } from '../hooks/useVisitLocation';

const STATUS_TILES: Record<LocationSummary['status'], { icon: IconComponent; tone: Tone }> = {
  recorded: { icon: LocateFixed, tone: 'success' },
  flagged: { icon: TriangleAlert, tone: 'warning' },
  searching: { icon: Locate, tone: 'info' },
  unavailable: { icon: LocateOff, tone: 'warning' },
};

/** Owns the GPS watch, so that a fix every second renders only this card. */
export function LocationCard({ editor }: { editor: DraftEditor }): ReactElement {
  const { status, title, subtitle, advice, hasSettingsLink, openSettings } =
    useVisitLocation(editor);
  return (
    <Card className="gap-2.5 py-3">
      <View accessible className="flex-row items-center gap-3">
        <IconTile {...STATUS_TILES[status]} />
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          <Text size="label" color="secondary">
            {subtitle}
          </Text>
        </View>
      </View>
      {advice ? (
        <Text size="label" color="secondary">
          {advice}
        </Text>
      ) : null}
      {hasSettingsLink && (
        <Button
          variant="link"
          label="Open settings"
          accessibilityLabel="Open settings to allow location"
          onPress={openSettings}
          className="-my-3 self-start"
        />
      )}
    </Card>
  );
}
