import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Synchronizer, type SyncState } from '../infrastructure';
import { useService } from './useService';

interface SyncViewModel extends SyncState {
  runFullSync: () => Promise<void>;
}

export function useSync(): SyncViewModel {
  const synchronizer = useService(Synchronizer);
  // Each live event sets the state again, and a burst must not render every screen for each one.
  const syncState = useStore(
    synchronizer.store,
    useShallow(state => state),
  );
  return { ...syncState, runFullSync: () => synchronizer.runFullSync() };
}
