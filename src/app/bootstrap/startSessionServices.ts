import type { DependencyContainer } from 'tsyringe';
import { prefetchDocuments } from '../../features/documents';
import { prefetchFinance } from '../../features/finance';
import { prefetchHindrances } from '../../features/hindrances';
import { Outbox, OutboxSender } from '../../features/outbox';
import { prefetchProgressHistory } from '../../features/overview';
import { prefetchUpdates } from '../../features/updates';
import {
  ApiClient,
  CacheUpdater,
  DEVICE_ADAPTERS,
  HttpClient,
  LiveConnection,
  MediaCache,
  OfflinePrefetcher,
  ProjectCache,
  QueryStore,
  Session,
  SessionCacheStorage,
  SessionManager,
  Synchronizer,
} from '../../shared/infrastructure';

/** Starts the services of `session` and returns their container. They stop when the session ends. */
export function startSessionServices(
  appContainer: DependencyContainer,
  session: Session,
): DependencyContainer {
  const adapters = appContainer.resolve(DEVICE_ADAPTERS);
  const httpClient = appContainer.resolve(HttpClient);
  const sessionManager = appContainer.resolve(SessionManager);

  const api = new ApiClient(httpClient, adapters.fileTransfer, session);
  const storage = new SessionCacheStorage(adapters.cacheStorage, session);
  const caches = {
    storage,
    projectCache: new ProjectCache(api, storage),
    queryStore: new QueryStore(api, storage),
    mediaCache: new MediaCache(api, adapters.fileSystem, session),
  };
  const cacheUpdater = new CacheUpdater({ ...caches, api, session, sessionManager });
  const liveConnection = new LiveConnection(httpClient.apiUrl, adapters, session);
  const synchronizer = new Synchronizer({
    ...adapters,
    ...caches,
    session,
    cacheUpdater,
    liveConnection,
  });
  const offlinePrefetcher = new OfflinePrefetcher({
    ...caches,
    session,
    synchronizer,
    prefetchFunctions: [
      prefetchProgressHistory,
      prefetchUpdates,
      prefetchHindrances,
      prefetchDocuments,
      prefetchFinance,
    ],
  });
  const outbox = new Outbox(adapters, session.userId);
  const outboxSender = new OutboxSender({
    ...adapters,
    api,
    session,
    outbox,
    liveConnection,
    synchronizer,
  });

  const container = appContainer
    .createChildContainer()
    .registerInstance(Session, session)
    .registerInstance(ApiClient, api)
    .registerInstance(ProjectCache, caches.projectCache)
    .registerInstance(QueryStore, caches.queryStore)
    .registerInstance(MediaCache, caches.mediaCache)
    .registerInstance(LiveConnection, liveConnection)
    .registerInstance(Synchronizer, synchronizer)
    .registerInstance(Outbox, outbox)
    .registerInstance(OutboxSender, outboxSender);

  outboxSender.startSending();
  offlinePrefetcher.startPrefetching();
  synchronizer.startSync();
  liveConnection.startConnection();
  session.onEnd(() => caches.queryStore.client.clear());
  return container;
}
