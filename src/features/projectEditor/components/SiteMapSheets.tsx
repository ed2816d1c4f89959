import {
  formatCoordinates,
  formatDistance,
  getCoordinates,
  MAX_ALIGNMENT_POINT_COUNT,
  type Coordinates,
} from '@kosmark/domain';
import Undo from 'lucide-react-native/icons/undo-2';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Sheet, Text } from '../../../shared/ui';
import { SiteMap } from '../../map';
import type { EditedSite } from '../hooks/useEditedSite';
import { describeAlignment } from './describeAlignment';

interface SiteSheetProps extends EditedSite {
  onClose: () => void;
}

interface MapSheetProps extends Pick<SiteSheetProps, 'site' | 'onClose'> {
  title: string;
  caption: string;
  onMapPress: (point: Coordinates) => void;
}

/** `children` are buttons beside Done. */
function MapSheet({
  title,
  caption,
  site,
  onMapPress,
  onClose,
  children,
}: PropsWithChildren<MapSheetProps>): ReactElement {
  return (
    <Sheet
      isFullHeight
      title={title}
      onClose={onClose}
      footer={
        <>
          <Text
            accessibilityLiveRegion="polite"
            size="detail"
            weight="medium"
            className="pb-1 text-center"
          >
            {caption}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {children}
            <Button label="Done" className="grow" onPress={onClose} />
          </View>
        </>
      }
    >
      <SiteMap site={site} className="flex-1" onMapPress={onMapPress} />
    </Sheet>
  );
}

export function PinSheet({ site, setPin, onClose }: SiteSheetProps): ReactElement {
  const pin = getCoordinates(site);
  const caption = pin
    ? `${formatCoordinates(pin)} · radius ${formatDistance(site.siteRadiusM)}`
    : 'Tap the map where the site is.';
  return (
    <MapSheet
      title="Drop a pin"
      caption={caption}
      site={site}
      onMapPress={setPin}
      onClose={onClose}
    />
  );
}

export function AlignmentSheet({
  site,
  setPin,
  setAlignment,
  onClose,
}: SiteSheetProps): ReactElement {
  const points = site.alignmentPoints;
  const isEmpty = points.length === 0;

  function addPoint(point: Coordinates): void {
    setAlignment([...points, point].slice(0, MAX_ALIGNMENT_POINT_COUNT));
    if (!getCoordinates(site)) {
      setPin(point);
    }
  }

  return (
    <MapSheet
      title="Draw the alignment"
      caption={
        isEmpty ? 'Tap along the work, from one end to the other.' : describeAlignment(points)
      }
      site={site}
      onMapPress={addPoint}
      onClose={onClose}
    >
      <Button
        variant="outline"
        icon={Undo}
        label="Undo"
        isDisabled={isEmpty}
        className="grow"
        onPress={() => setAlignment(points.slice(0, -1))}
      />
      <Button
        variant="outline"
        label="Clear"
        isDisabled={isEmpty}
        className="grow"
        onPress={() => setAlignment([])}
      />
    </MapSheet>
  );
}
