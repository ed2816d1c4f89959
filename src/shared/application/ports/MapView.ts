import type { Coordinates, ProjectStatus, WorkType } from '@kosmark/domain';

export interface MapPin extends Coordinates {
  id: string;
  accessibilityLabel: string;
  /** Selects the pin's colour. */
  status: ProjectStatus;
  /** Selects the pin's icon. */
  workType: WorkType;
}

export interface MapBounds {
  southWest: Coordinates;
  northEast: Coordinates;
}

/** The view fills its parent. */
export interface MapViewProps {
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  /** The camera fits these bounds on mount and whenever their identity changes. */
  bounds: MapBounds;
  /** Heights in dp that overlays cover; the camera and the attribution avoid them. */
  insets?: { top: number; bottom: number };
  /** A new array identity rebuilds the cluster index, so memoise it. */
  pins: MapPin[];
  selectedPinId?: string;
  shouldCluster?: boolean;
  /** Disables gestures, for a map inside a scroll view. */
  isStatic?: boolean;
  circle?: { center: Coordinates; radiusM: number };
  /** Drawn as a polyline with a dot on each point. */
  linePoints?: Coordinates[];
  /** Drawn as a blue dot: the device, or the position of an update. */
  position?: Coordinates;
  /** Receives one id for a pin, or every id of a cluster that zooming cannot separate. */
  onPinsPress?: (pinIds: string[]) => void;
  onMapPress?: (coordinates: Coordinates) => void;
  /** Never called if the tiles fail to load on Android; no error event exists. */
  onTilesLoaded?: () => void;
}
