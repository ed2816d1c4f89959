import type { ProjectFilter } from '@kosmark/domain';
import { useEffect, useState } from 'react';
import { useService } from '../../../shared/hooks';
import { DEVICE_ADAPTERS } from '../../../shared/infrastructure';

const DEBOUNCE_MS = 300;
const NO_FILTER: ProjectFilter = {};

export interface MapFilter {
  filter: ProjectFilter;
  /** Follows `filter` after a pause, because clustering is too slow to run on each keystroke. */
  appliedFilter: ProjectFilter;
  setFilter: (filter: ProjectFilter) => void;
  clearFilter: () => void;
}

export function useMapFilter(): MapFilter {
  const { clock } = useService(DEVICE_ADAPTERS);
  const [filter, setFilter] = useState(NO_FILTER);
  const [appliedFilter, setAppliedFilter] = useState(NO_FILTER);

  useEffect(() => clock.startTimer(() => setAppliedFilter(filter), DEBOUNCE_MS), [clock, filter]);

  function clearFilter(): void {
    setFilter(NO_FILTER);
    setAppliedFilter(NO_FILTER);
  }

  return { filter, appliedFilter, setFilter, clearFilter };
}
