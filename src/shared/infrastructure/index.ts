export { ApiClient } from './api/ApiClient';
export type { ApiCollection } from './api/ApiCollection';
export { HttpClient } from './api/HttpClient';
export { ConnectionError, parseJson } from './api/responses';
export {
  MediaCache,
  removeStaleMedia,
  type MediaVariant,
  type RemoteFile,
  type RemoteReport,
} from './cache/MediaCache';
export { ProjectCache } from './cache/ProjectCache';
export { removeStaleCacheEntries, SessionCacheStorage } from './cache/SessionCacheStorage';
export { DEVICE_ADAPTERS } from './di/tokens';
export { createDivisionKey, createProjectKey } from './query/queryKeys';
export { QueryStore, type ApiQuery, type PagedApiQuery } from './query/QueryStore';
export { Session, type SessionRefusal } from './session/Session';
export { SessionManager } from './session/SessionManager';
export { AppearanceSettings, type Appearance } from './settings/AppearanceSettings';
export { CacheUpdater } from './sync/CacheUpdater';
export { LiveConnection } from './sync/LiveConnection';
export { OfflinePrefetcher, type OfflineCaches } from './sync/OfflinePrefetcher';
export { Synchronizer, type SyncState } from './sync/Synchronizer';
