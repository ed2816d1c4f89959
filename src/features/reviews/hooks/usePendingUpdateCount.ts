import { sumBy } from 'es-toolkit/math';
import { useStore } from 'zustand';
import { useService } from '../../../shared/hooks';
import { ProjectCache } from '../../../shared/infrastructure';

/** The length of the whole review queue, counted from the cached projects without a request. */
export function usePendingUpdateCount(): number {
  return useStore(useService(ProjectCache).store, ({ projectsById }) =>
    sumBy([...projectsById.values()], project => project.pendingUpdateCount),
  );
}
