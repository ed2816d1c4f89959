import { MINUTE_MS, type RecordChange, type ServerMessage } from '@kosmark/domain';
import { noop } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';
import type { CancelTimer, DeviceAdapters } from '../../application/ports';
import { SerialTask } from '../../application/SerialTask';
import type { ProjectCache } from '../cache/ProjectCache';
import type { SessionCacheStorage } from '../cache/SessionCacheStorage';
import type { Session } from '../session/Session';
import type { CacheUpdater } from './CacheUpdater';
import type { LiveConnection } from './LiveConnection';

const LAST_SYNC_TIME_KEY = 'last-sync-time';
const RETRY_DELAY_MS = 15_000;
const SOCKET_OPEN_TIMEOUT_MS = 3_000;
/** Bounds the staleness on a network that blocks WebSockets. */
const POLL_INTERVAL_MS = 5 * MINUTE_MS;

export interface SyncState {
  isSyncing: boolean;
  /** The last attempt did not reach the server. */
  hasFailed: boolean;
  /** Milliseconds since the Unix epoch. Null until the session's first complete sync. */
  lastSyncTime: number | null;
}

interface Dependencies extends Pick<DeviceAdapters, 'appLifecycle' | 'clock' | 'connectivity'> {
  session: Session;
  storage: SessionCacheStorage;
  projectCache: ProjectCache;
  cacheUpdater: CacheUpdater;
  liveConnection: LiveConnection;
}

/** Decides when the caches are updated. Changes that arrive during an update form the next batch. */
export class Synchronizer {
  readonly store = createStore<SyncState>(() => ({
    isSyncing: true,
    hasFailed: false,
    lastSyncTime: null,
  }));
  private readonly syncTask = new SerialTask(() => this.runSync());
  private pendingChanges: RecordChange[] = [];
  private isFullSyncPending = true;
  private isStoredStateLoaded = false;
  private cancelTimer: CancelTimer = noop;

  constructor(private readonly dependencies: Dependencies) {}

  startSync(): void {
    const { appLifecycle, connectivity, liveConnection, session } = this.dependencies;
    session.onEnd(
      liveConnection.onMessage(message => this.handleMessage(message)),
      connectivity.onChange(() => this.handleReconnect()),
      appLifecycle.onForeground(() => this.handleReconnect()),
      () => this.cancelTimer(),
    );
    void this.runFullSync();
  }

  /** Never rejects; `store` holds the outcome. */
  runFullSync(): Promise<void> {
    this.isFullSyncPending = true;
    return this.applyChanges([]);
  }

  /** Never rejects; `store` holds the outcome. */
  applyChanges(changes: RecordChange[]): Promise<void> {
    this.pendingChanges.push(...changes);
    this.store.setState({ isSyncing: true });
    return this.syncTask.requestRun();
  }

  /** The reopened WebSocket starts the sync. The timer does so only if the socket fails to open. */
  private handleReconnect(): void {
    if (this.dependencies.connectivity.isOnline()) {
      this.store.setState({ isSyncing: true, hasFailed: false });
      this.scheduleFullSync(SOCKET_OPEN_TIMEOUT_MS);
    }
  }

  private scheduleFullSync(delayMs: number): void {
    const { clock, session } = this.dependencies;
    this.cancelTimer();
    if (!session.signal.aborted) {
      this.cancelTimer = clock.startTimer(() => void this.runFullSync(), delayMs);
    }
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type === 'record.changed') {
      void this.applyChanges([message]);
    } else if (message.type === 'authenticated' || message.type === 'sync.required') {
      void this.runFullSync();
    }
  }

  private async runSync(): Promise<void> {
    const { connectivity } = this.dependencies;
    if (!this.isStoredStateLoaded) {
      this.isStoredStateLoaded = true;
      // An unreadable cache is filled again from the server.
      await this.loadStoredState().catch(noop);
    }
    const isFullSync = this.isFullSyncPending;
    const hasSucceeded = connectivity.isOnline() && (await this.updateCaches());
    const hasPendingWork = this.isFullSyncPending || this.pendingChanges.length > 0;
    this.store.setState({ hasFailed: !hasSucceeded, isSyncing: hasSucceeded && hasPendingWork });
    if (!hasSucceeded) {
      this.scheduleFullSync(RETRY_DELAY_MS);
    } else if (isFullSync) {
      this.scheduleFullSync(POLL_INTERVAL_MS);
    }
  }

  private async loadStoredState(): Promise<void> {
    const { projectCache, storage } = this.dependencies;
    await projectCache.loadStoredProjects();
    const storedTime = await storage.getItem(LAST_SYNC_TIME_KEY);
    this.store.setState({ lastSyncTime: storedTime ? Number(storedTime) : null });
  }

  private async updateCaches(): Promise<boolean> {
    const { cacheUpdater, clock, storage } = this.dependencies;
    const { pendingChanges, isFullSyncPending } = this;
    this.pendingChanges = [];
    this.isFullSyncPending = false;
    try {
      await cacheUpdater.applyChanges(pendingChanges);
      if (isFullSyncPending) {
        await cacheUpdater.reconcileCaches();
      }
    } catch {
      // The next full sync finds the changes that this batch did not apply.
      this.isFullSyncPending = true;
      return false;
    }
    const lastSyncTime = clock.getTime();
    await storage.setItems({ [LAST_SYNC_TIME_KEY]: String(lastSyncTime) });
    this.store.setState({ lastSyncTime });
    return true;
  }
}
