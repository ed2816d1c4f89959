import type { Project } from '@kosmark/domain';
import { noop } from 'es-toolkit/function';
import { SerialTask } from '../../application/SerialTask';
import type { MediaCache } from '../cache/MediaCache';
import type { ProjectCache } from '../cache/ProjectCache';
import type { SessionCacheStorage } from '../cache/SessionCacheStorage';
import type { QueryStore } from '../query/QueryStore';
import type { Session } from '../session/Session';
import type { Synchronizer } from './Synchronizer';

export interface OfflineCaches {
  queryStore: QueryStore;
  mediaCache: MediaCache;
}

interface Dependencies extends OfflineCaches {
  session: Session;
  storage: SessionCacheStorage;
  projectCache: ProjectCache;
  synchronizer: Synchronizer;
  /** One for each feature that shows records of a project. */
  prefetchFunctions: ((caches: OfflineCaches, projectId: string) => Promise<void>)[];
}

/** Stores the records of the user's assigned projects, so that they open offline on the first visit. */
export class OfflinePrefetcher {
  private readonly prefetchTask = new SerialTask(() => this.prefetchAssignedProjects());

  constructor(private readonly dependencies: Dependencies) {}

  startPrefetching(): void {
    const { session, synchronizer } = this.dependencies;
    session.onEnd(
      synchronizer.store.subscribe((state, previousState) => {
        if (previousState.isSyncing && !state.isSyncing && !state.hasFailed) {
          void this.prefetchTask.requestRun();
        }
      }),
    );
  }

  private async prefetchAssignedProjects(): Promise<void> {
    const { projectCache, session } = this.dependencies;
    for (const project of projectCache.store.getState().projectsById.values()) {
      if (project.assignedOfficerIds.includes(session.userId)) {
        // A project that fails keeps its old version, so the next sync tries it again.
        await this.prefetchProject(project).catch(noop);
      }
    }
  }

  private async prefetchProject({ id, version }: Project): Promise<void> {
    const { storage, prefetchFunctions } = this.dependencies;
    const versionKey = `prefetched-version:${id}`;
    if ((await storage.getItem(versionKey)) !== String(version)) {
      await Promise.all(prefetchFunctions.map(prefetch => prefetch(this.dependencies, id)));
      await storage.setItems({ [versionKey]: String(version) });
    }
  }
}
