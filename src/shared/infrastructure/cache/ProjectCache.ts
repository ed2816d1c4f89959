import {
  createPageSchema,
  projectSchema,
  projectVersionSchema,
  type Project,
  type ProjectVersion,
} from '@kosmark/domain';
import { chunk, difference } from 'es-toolkit/array';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/ApiClient';
import { parseResponseBody } from '../api/responses';
import type { SessionCacheStorage } from './SessionCacheStorage';

const PROJECT_KEY_PREFIX = 'project:';
const VERSIONS_KEY = 'project-versions';
/** Keeps the URL under the 8 KB that proxies accept by default. */
const IDS_PER_REQUEST = 150;

interface VersionList {
  etag: string | null;
  items: ProjectVersion[];
}

/** Removes the stored data of projects that the user can no longer read. */
type RemovalListener = (projectIds: string[]) => Promise<void>;

/** Holds every project that the user may read, in memory and in storage. */
export class ProjectCache {
  readonly store = createStore<{ projectsById: ReadonlyMap<string, Project> }>(() => ({
    projectsById: new Map(),
  }));
  private versionList: VersionList = { etag: null, items: [] };

  constructor(
    private readonly api: ApiClient,
    private readonly storage: SessionCacheStorage,
  ) {}

  async loadStoredProjects(): Promise<void> {
    const keys = await this.storage.getKeys();
    const values = await this.storage.getValues(
      keys.filter(key => key.startsWith(PROJECT_KEY_PREFIX)),
    );
    // The values were validated before they were stored; validating thousands again delays launch.
    this.mergeProjects(values.map(value => JSON.parse(value) as Project));
    const storedVersions = await this.storage.getItem(VERSIONS_KEY);
    if (storedVersions) {
      this.versionList = JSON.parse(storedVersions) as VersionList;
    }
  }

  /** Fetches the projects whose version differs from the server's, and drops those it omits. */
  async reconcileVersions(onRemove: RemovalListener): Promise<void> {
    const versions = await this.fetchVersions();
    const { projectsById } = this.store.getState();
    const readableIds = versions.map(({ id }) => id);
    const staleIds = versions
      .filter(({ id, version }) => projectsById.get(id)?.version !== version)
      .map(({ id }) => id);
    await this.removeProjects(difference([...projectsById.keys()], readableIds), onRemove);
    await this.refetchProjects(staleIds, onRemove);
  }

  async refetchProjects(projectIds: string[], onRemove: RemovalListener): Promise<void> {
    for (const ids of chunk(projectIds, IDS_PER_REQUEST)) {
      const { items } = await this.api.getPage('/projects', projectSchema, {
        ids: ids.join(','),
        limit: ids.length,
      });
      const fetchedIds = items.map(({ id }) => id);
      this.mergeProjects(items);
      await this.storage.setItems(
        Object.fromEntries(
          items.map(project => [PROJECT_KEY_PREFIX + project.id, JSON.stringify(project)]),
        ),
      );
      await this.removeProjects(difference(ids, fetchedIds), onRemove);
    }
  }

  private async fetchVersions(): Promise<ProjectVersion[]> {
    const { etag } = this.versionList;
    const response = await this.api.sendRequest({
      url: '/projects/versions',
      headers: etag ? { 'If-None-Match': etag } : {},
    });
    if (response.status !== 304) {
      const { items } = parseResponseBody(response, createPageSchema(projectVersionSchema));
      this.versionList = { etag: response.etag, items };
      await this.storage.setItems({ [VERSIONS_KEY]: JSON.stringify(this.versionList) });
    }
    return this.versionList.items;
  }

  private async removeProjects(projectIds: string[], onRemove: RemovalListener): Promise<void> {
    if (projectIds.length === 0) {
      return;
    }
    const projectsById = new Map(this.store.getState().projectsById);
    projectIds.forEach(id => projectsById.delete(id));
    this.store.setState({ projectsById });
    await onRemove(projectIds);
  }

  private mergeProjects(projects: Project[]): void {
    const projectsById = new Map(this.store.getState().projectsById);
    projects.forEach(project => projectsById.set(project.id, project));
    this.store.setState({ projectsById });
  }
}
