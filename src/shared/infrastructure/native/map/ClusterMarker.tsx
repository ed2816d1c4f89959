import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { LatLng } from 'react-native-maps';
import { THEME_COLORS } from '../../../ui/theme/colors';
import { AccessibleMarker } from './AccessibleMarker';
import { useMapProps } from './MapPropsContext';
import { CENTER_ANCHOR, MARKER_Z_INDEXES } from './markerLayout';

const HALO_ALPHA_HEX = '33';

const styles = StyleSheet.create({
  halo: { width: 50, height: 50, borderRadius: 25, padding: 6 },
  disc: { flex: 1, borderRadius: 19, alignItems: 'center', justifyContent: 'center' },
  count: { fontFamily: 'Inter', fontSize: 13, fontWeight: '700' },
});

interface ClusterMarkerProps {
  coordinate: LatLng;
  pinCount: number;
  onPress: () => void;
}

/** The map shows a snapshot of this view, so its `key` must change when its content does. */
export function ClusterMarker({ coordinate, pinCount, onPress }: ClusterMarkerProps): ReactElement {
  const { foreground, background } = THEME_COLORS[useMapProps().colorScheme];
  const [hasLayout, setHasLayout] = useState(false);
  return (
    <AccessibleMarker
      accessibilityLabel={`${pinCount} projects`}
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      zIndex={MARKER_Z_INDEXES.cluster}
      tracksViewChanges={!hasLayout}
      onPress={onPress}
    >
      <View
        collapsable={false}
        style={[styles.halo, { backgroundColor: foreground + HALO_ALPHA_HEX }]}
        onLayout={() => setHasLayout(true)}
      >
        <View style={[styles.disc, { backgroundColor: foreground }]}>
          <Text allowFontScaling={false} style={[styles.count, { color: background }]}>
            {pinCount}
          </Text>
        </View>
      </View>
    </AccessibleMarker>
  );
}
