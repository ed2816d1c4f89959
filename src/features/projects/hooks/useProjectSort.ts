import { calculateLineLength, type Coordinates, type ProjectSortOrder } from '@kosmark/domain';
import { useState } from 'react';
import { isPermissionGranted, useLocationFix, usePermission } from '../../../shared/hooks';

/** Fixes arrive every second, and the list must not reorder for each of them. */
const MIN_DISPLACEMENT_M = 100;

export interface ProjectSort {
  sortOrder: ProjectSortOrder;
  /** The origin of a sort by distance. Null for other orders, and until there is a fix. */
  position: Coordinates | null;
  hasLocationPermission: boolean;
  selectSortOrder: (sortOrder: ProjectSortOrder) => void;
  openSettings: () => void;
}

export function useProjectSort(): ProjectSort {
  const [sortOrder, setSortOrder] = useState<ProjectSortOrder>('last_update');
  const [position, setPosition] = useState<Coordinates | null>(null);
  const { status, requestPermission, openSettings } = usePermission('location');
  const hasLocationPermission = isPermissionGranted(status);
  const isLocating = sortOrder === 'distance' && hasLocationPermission;
  const fix = useLocationFix(isLocating);

  if (fix && (!position || calculateLineLength([position, fix]) >= MIN_DISPLACEMENT_M)) {
    setPosition(fix);
  }

  function selectSortOrder(selectedOrder: ProjectSortOrder): void {
    setSortOrder(selectedOrder);
    setPosition(null);
    if (selectedOrder === 'distance' && !hasLocationPermission) {
      void requestPermission();
    }
  }

  return {
    sortOrder,
    position: isLocating ? position : null,
    hasLocationPermission,
    selectSortOrder,
    openSettings,
  };
}
