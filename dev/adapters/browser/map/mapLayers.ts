import type { Coordinates } from '@kosmark/domain';
import leaflet, {
  type MarkerCluster,
  Circle,
  DivIcon,
  FeatureGroup,
  Icon,
  Marker,
  Polyline,
  type Layer,
  type LeafletEvent,
} from 'leaflet';
import 'leaflet.markercluster';
import type { MapPin, MapViewProps } from '../../../../src/shared/application/ports';
import { THEME_COLORS } from '../../../../src/shared/ui/theme/colors';

const SHAPE_COLOR = THEME_COLORS.light.primary;
const PIN_TIP_HEIGHT_FRACTION = 0.92;
/** A cluster with a shorter diagonal reports its pins when pressed, instead of zooming in. */
const INSEPARABLE_DISTANCE_M = 40;

/** The phone's own marker images. Vite bundles every file that the template can match. */
function getImageUrl(name: string): string {
  return new URL(`../../../../assets/map/${name}@3x.png`, import.meta.url).href;
}

class PinMarker extends Marker {
  constructor(
    readonly pin: MapPin,
    isSelected: boolean,
  ) {
    const [width, height] = isSelected ? [48, 56] : [36, 42];
    const icon = new Icon({
      iconUrl: getImageUrl(`pin-${pin.status}-${pin.workType}${isSelected ? '-selected' : ''}`),
      iconSize: [width, height],
      iconAnchor: [width / 2, height * PIN_TIP_HEIGHT_FRACTION],
    });
    super(pin, { icon, alt: pin.accessibilityLabel, zIndexOffset: isSelected ? 1000 : 0 });
  }
}

function createDot(center: Coordinates, imageName: string, size: number): Marker {
  const icon = new Icon({ iconUrl: getImageUrl(imageName), iconSize: [size, size] });
  // As on a phone, a dot lies beneath the pins and clusters.
  return new Marker(center, {
    icon,
    alt: '',
    interactive: false,
    keyboard: false,
    zIndexOffset: -1000,
  });
}

function createClusterGroup(onPinsPress: (pinIds: string[]) => void): FeatureGroup {
  const group = leaflet.markerClusterGroup({
    maxClusterRadius: 80,
    showCoverageOnHover: false,
    spiderfyOnMaxZoom: false,
    zoomToBoundsOnClick: false,
    iconCreateFunction: cluster =>
      new DivIcon({
        html: String(cluster.getChildCount()),
        className: 'map-cluster',
        iconSize: [40, 40],
      }),
  });
  return group.on('clusterclick', (event: LeafletEvent) => {
    const cluster: MarkerCluster = event.propagatedFrom;
    const bounds = cluster.getBounds();
    if (bounds.getSouthWest().distanceTo(bounds.getNorthEast()) < INSEPARABLE_DISTANCE_M) {
      onPinsPress(cluster.getAllChildMarkers().map(marker => (marker as PinMarker).pin.id));
    } else {
      cluster.zoomToBounds({ padding: [60, 60] });
    }
  });
}

export function createPinLayer(
  {
    pins,
    selectedPinId,
    shouldCluster,
  }: Pick<MapViewProps, 'pins' | 'selectedPinId' | 'shouldCluster'>,
  onPinsPress: (pinIds: string[]) => void,
): Layer {
  const group = shouldCluster ? createClusterGroup(onPinsPress) : new FeatureGroup();
  for (const pin of pins) {
    group.addLayer(
      new PinMarker(pin, pin.id === selectedPinId).on('click', () => onPinsPress([pin.id])),
    );
  }
  return group;
}

export function createShapeLayer({
  circle,
  linePoints = [],
  position,
}: Pick<MapViewProps, 'circle' | 'linePoints' | 'position'>): Layer {
  const pathOptions = { color: SHAPE_COLOR, interactive: false };
  const group = new FeatureGroup([
    new Polyline(linePoints, { ...pathOptions, weight: 4 }),
    ...linePoints.map(point => createDot(point, 'line-point', 14)),
  ]);
  if (circle) {
    group.addLayer(
      new Circle(circle.center, {
        ...pathOptions,
        radius: circle.radiusM,
        weight: 1.5,
        fillOpacity: 0.12,
      }),
    );
  }
  if (position) {
    group.addLayer(createDot(position, 'position', 32));
  }
  return group;
}
