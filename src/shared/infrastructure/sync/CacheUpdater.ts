import { userSchema, type RecordChange } from '@kosmark/domain';
import { hashKey } from '@tanstack/react-query';
import { uniq, uniqBy } from 'es-toolkit/array';
import type { ApiClient } from '../api/ApiClient';
import type { MediaCache } from '../cache/MediaCache';
import type { ProjectCache } from '../cache/ProjectCache';
import type { SessionCacheStorage } from '../cache/SessionCacheStorage';
import { getInvalidatedKeys, isKeyOfProjects } from '../query/queryKeys';
import type { QueryStore } from '../query/QueryStore';
import type { Session } from '../session/Session';
import type { SessionManager } from '../session/SessionManager';

/** The role under which the cached data was fetched. */
const CACHED_ROLE_KEY = 'cached-role';

interface Dependencies {
  api: ApiClient;
  storage: SessionCacheStorage;
  projectCache: ProjectCache;
  queryStore: QueryStore;
  mediaCache: MediaCache;
  session: Session;
  sessionManager: SessionManager;
}

/** Refetches or removes the cached data that a change on the server affects. */
export class CacheUpdater {
  constructor(private readonly dependencies: Dependencies) {}

  /** Refetches only what `changes` name. */
  async applyChanges(changes: RecordChange[]): Promise<void> {
    const { projectCache, queryStore, session } = this.dependencies;
    for (const queryKey of uniqBy(changes.flatMap(getInvalidatedKeys), key => hashKey(key))) {
      void queryStore.refetchVisibleQueries({ queryKey });
    }
    const projectIds = uniq(
      changes.filter(({ entity }) => entity === 'project').map(({ id }) => id),
    );
    await projectCache.refetchProjects(projectIds, ids => this.removeProjectData(ids));
    if (changes.some(({ entity, id }) => entity === 'user' && id === session.userId)) {
      await this.refetchUser();
    }
  }

  /** Finds and refetches whatever changed while no events arrived. */
  async reconcileCaches(): Promise<void> {
    const { projectCache, queryStore, mediaCache } = this.dependencies;
    await this.refetchUser();
    void queryStore.refetchVisibleQueries({});
    await projectCache.reconcileVersions(ids => this.removeProjectData(ids));
    await mediaCache.enforceSizeLimit();
  }

  private async refetchUser(): Promise<void> {
    const { api, session, sessionManager, storage } = this.dependencies;
    const user = await api.get('/auth/me', userSchema);
    await sessionManager.updateUser(session, user);
    const cachedRole = await storage.getItem(CACHED_ROLE_KEY);
    if (cachedRole !== null && cachedRole !== user.role) {
      await this.removeDivisionData();
    }
    await storage.setItems({ [CACHED_ROLE_KEY]: user.role });
  }

  private async removeProjectData(projectIds: string[]): Promise<void> {
    const { storage, queryStore, mediaCache } = this.dependencies;
    queryStore.client.removeQueries({
      predicate: query => isKeyOfProjects(query.queryKey, projectIds),
    });
    await this.removeDivisionData();
    await mediaCache.removeProjectFiles(projectIds);
    await storage.removeProjectItems(projectIds);
  }

  /** Lists and reports that span projects can hold records that the user may no longer read. */
  private async removeDivisionData(): Promise<void> {
    await this.dependencies.queryStore.resetDivisionQueries();
    await this.dependencies.mediaCache.removeReports();
  }
}
