import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../../../src/shared/application/ports';

/** Renders each pin as a button. Press the map with `fireEvent(map, 'mapPress', coordinates)`. */
export function FakeMapView(props: MapViewProps): ReactElement {
  const reportTilesLoaded = useEffectEvent(() => props.onTilesLoaded?.());
  useEffect(() => {
    reportTilesLoaded();
  }, []);

  return (
    <View accessibilityLabel={props.accessibilityLabel}>
      {props.pins.map(pin => (
        <Pressable
          key={pin.id}
          accessibilityRole="button"
          accessibilityLabel={pin.accessibilityLabel}
          accessibilityState={{ selected: pin.id === props.selectedPinId }}
          onPress={() => props.onPinsPress?.([pin.id])}
        />
      ))}
    </View>
  );
}
