import { useStore } from 'zustand';
import { Synchronizer, type SyncState } from '../infrastructure';
import { useService } from './useService';

interface SyncViewModel extends SyncState {
  runFullSync: () => Promise<void>;
}

export function useSync(): SyncViewModel {
  const synchronizer = useService(Synchronizer);
  return { ...useStore(synchronizer.store), runFullSync: () => synchronizer.runFullSync() };
}
