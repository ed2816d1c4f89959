import { userSchema, type RecordChange, type User } from '@kosmark/domain';
import { hashKey } from '@tanstack/react-query';
import { uniq, uniqBy } from 'es-toolkit/array';
import type { ApiClient } from '../api/ApiClient';
import type { MediaCache } from '../cache/MediaCache';
import type { ProjectCache } from '../cache/ProjectCache';
import type { SessionCacheStorage } from '../cache/SessionCacheStorage';
import { getInvalidatedKeys, isDivisionKey, isKeyOfProjects } from '../query/queryKeys';
import type { QueryStore } from '../query/QueryStore';

interface Dependencies {
  api: ApiClient;
  storage: SessionCacheStorage;
  projectCache: ProjectCache;
  queryStore: QueryStore;
  mediaCache: MediaCache;
  userId: string;
  saveUser: (user: User) => Promise<void>;
}

/** Decides what a change on the server means for the phone's caches. */
export class CacheUpdater {
  constructor(private readonly dependencies: Dependencies) {}

  /** Refetches only what `changes` name. */
  async applyChanges(changes: RecordChange[]): Promise<void> {
    const { projectCache, queryStore, userId } = this.dependencies;
    for (const queryKey of uniqBy(changes.flatMap(getInvalidatedKeys), key => hashKey(key))) {
      void queryStore.client.invalidateQueries({ queryKey });
    }
    const projectIds = uniq(
      changes.filter(({ entity }) => entity === 'project').map(({ id }) => id),
    );
    await projectCache.refetchProjects(projectIds, {
      onRemove: ids => this.removeProjectData(ids),
    });
    if (changes.some(({ entity, id }) => entity === 'user' && id === userId)) {
      await this.refetchUser();
    }
  }

  /** Finds and refetches whatever changed while no events arrived. */
  async reconcileCaches(): Promise<void> {
    const { projectCache, queryStore, mediaCache } = this.dependencies;
    await this.refetchUser();
    void queryStore.client.invalidateQueries({
      predicate: query => isDivisionKey(query.queryKey) || query.state.status === 'error',
    });
    await projectCache.reconcileVersions({
      onChange: ids =>
        void queryStore.client.invalidateQueries({
          predicate: query => isKeyOfProjects(query.queryKey, ids),
        }),
      onRemove: ids => this.removeProjectData(ids),
    });
    await mediaCache.enforceSizeLimit();
  }

  private async refetchUser(): Promise<void> {
    const { api, saveUser } = this.dependencies;
    await saveUser(await api.get('/auth/me', userSchema));
  }

  private async removeProjectData(projectIds: string[]): Promise<void> {
    const { storage, queryStore, mediaCache } = this.dependencies;
    queryStore.client.removeQueries({
      predicate: query => isKeyOfProjects(query.queryKey, projectIds),
    });
    void queryStore.client.invalidateQueries({
      predicate: query => isDivisionKey(query.queryKey),
      refetchType: 'all',
    });
    await mediaCache.removeProjectFiles(projectIds);
    await storage.removeProjectItems(projectIds);
  }
}
