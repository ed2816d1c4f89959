import { filterProjects, getCoordinates, type FlaggedProject } from '@kosmark/domain';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { MapBounds, MapPin } from '../../../shared/application/ports';
import { useSync, type ListState } from '../../../shared/hooks';
import type { TabParams } from '../../../shared/navigation';
import { useProjectsWhileFocused } from '../../projects';
import {
  calculateBoundsAround,
  calculateProjectBounds,
  calculateSiteBounds,
} from '../application/mapBounds';
import { listPinIdsAtSite } from '../application/projectPins';
import { useMapFilter, type MapFilter } from './useMapFilter';
import { useMapLocation, type MapLocation } from './useMapLocation';
import { usePinSelection, type PinSelection } from './usePinSelection';
import { useProjectPins } from './useProjectPins';

const NEAR_ME_RADIUS_M = 5_000;

export interface ProjectMapViewModel {
  projects: ListState<FlaggedProject>;
  locatedProjects: FlaggedProject[];
  pins: MapPin[];
  /** The projects that match the filter but have no pin. */
  unlocatedCount: number;
  bounds: MapBounds;
  mapFilter: MapFilter;
  location: MapLocation;
  selection: PinSelection;
  selectPins: (pinIds: string[]) => void;
}

/** Each new `routeParams` object selects its project and moves the camera there. */
export function useProjectMap(routeParams: TabParams['Map']): ProjectMapViewModel {
  const projects = useProjectsWhileFocused();
  const hasSynced = useSync().lastSyncTime !== null;
  const mapFilter = useMapFilter();
  const { appliedFilter } = mapFilter;
  const locatedProjects = useMemo(() => projects.items.filter(getCoordinates), [projects.items]);
  const matchingProjects = useMemo(
    () => filterProjects(projects.items, appliedFilter),
    [projects.items, appliedFilter],
  );
  const pins = useProjectPins(matchingProjects);
  const hasPins = pins.length > 0;
  const selection = usePinSelection(matchingProjects);
  const [bounds, setBounds] = useState(() => calculateProjectBounds(pins));
  const location = useMapLocation(position =>
    setBounds(calculateBoundsAround(position, NEAR_ME_RADIUS_M)),
  );

  function selectPins(pinIds: string[]): void {
    const [pinId] = pinIds;
    selection.selectSite(pinId && pinIds.length === 1 ? listPinIdsAtSite(pins, pinId) : pinIds);
  }

  const fitPins = useEffectEvent(() => {
    if (hasPins && !selection.selectedProject) {
      setBounds(calculateProjectBounds(pins));
    }
  });
  // A live change is not a trigger, because it would move the camera while the user pans.
  useEffect(() => fitPins(), [appliedFilter, hasPins, hasSynced]);

  const showProject = useEffectEvent((projectId: string | undefined) => {
    const project = projects.items.find(({ id }) => id === projectId);
    if (project) {
      mapFilter.clearFilter();
      selectPins([project.id]);
      setBounds(calculateSiteBounds(project) ?? bounds);
    }
  });
  useEffect(() => showProject(routeParams?.projectId), [routeParams]);

  return {
    projects,
    locatedProjects,
    pins,
    unlocatedCount: matchingProjects.length - pins.length,
    bounds,
    mapFilter,
    location,
    selection,
    selectPins,
  };
}
