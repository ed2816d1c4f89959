import type { Page } from '@kosmark/domain';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { hashKey, QueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';
import type { ApiClient } from '../api/ApiClient';
import type { SessionCacheStorage } from '../cache/SessionCacheStorage';
import { createDivisionKey, DIVISION_TOPICS } from './queryKeys';

export interface ApiQuery<Data> {
  queryKey: QueryKey;
  fetchData: (api: ApiClient) => Promise<Data>;
}

export interface PagedApiQuery<Item> {
  queryKey: QueryKey;
  fetchPage: (api: ApiClient, cursor: string | null) => Promise<Page<Item>>;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: string | null }) => Promise<Page<Item>>;
  initialPageParam: string | null;
  getNextPageParam: (page: Page<Item>) => string | null;
}

/** The session's TanStack Query client. Each query is stored under its own key, for offline use. */
export class QueryStore {
  readonly client: QueryClient;
  private readonly persister: ReturnType<typeof createQueryPersister<string>>;

  constructor(
    private readonly api: ApiClient,
    private readonly storage: SessionCacheStorage,
  ) {
    this.persister = createQueryPersister({
      storage: {
        getItem: key => storage.getItem(key),
        setItem: (key, value) => storage.setItems({ [key]: value }),
        removeItem: key => storage.removeItems([key]),
      },
      maxAge: Infinity,
      refetchOnRestore: 'always',
    });
    this.client = new QueryClient({
      defaultOptions: {
        // `Synchronizer` decides when to fetch again, so the library neither pauses nor retries.
        queries: {
          persister: this.persister.persisterFn,
          networkMode: 'always',
          retry: false,
          refetchOnWindowFocus: false,
          // The age of data is never trusted, because the phone's clock can be set back.
          refetchOnMount: 'always',
        },
        mutations: { networkMode: 'always', gcTime: 0 },
      },
    });
  }

  getPagedQueryOptions<Item>({
    queryKey,
    fetchPage,
  }: PagedApiQuery<Item>): PagedQueryOptions<Item> {
    return {
      queryKey,
      queryFn: ({ pageParam }) => fetchPage(this.api, pageParam),
      initialPageParam: null,
      getNextPageParam: page => page.nextCursor,
    };
  }

  /** Other queries are fetched again when a screen next shows them. */
  async refetchVisibleQueries(filters: QueryFilters): Promise<void> {
    // The library would join a first fetch that is in flight, whose response predates the change.
    await this.client.cancelQueries({ ...filters, type: 'active' });
    await this.client.invalidateQueries(filters);
  }

  /** Drops the queries that span projects from memory and storage, and refetches the visible ones. */
  async resetDivisionQueries(): Promise<void> {
    const keys = await this.storage.getKeys();
    for (const topic of DIVISION_TOPICS) {
      // A storage key ends in the JSON of its query key, whose first element is the topic.
      await this.storage.removeItems(keys.filter(key => key.includes(`["${topic}"`)));
      void this.client.resetQueries({ queryKey: createDivisionKey(topic) });
    }
  }

  /** Fetches `query` from the server, never from storage, and stores it. */
  async prefetchData<Data>({ queryKey, fetchData }: ApiQuery<Data>): Promise<Data> {
    await this.prepareForPrefetch(queryKey);
    const data = await this.client.fetchQuery({
      queryKey,
      queryFn: () => fetchData(this.api),
      persister: undefined,
    });
    await this.persister.persistQueryByKey(queryKey, this.client);
    return data;
  }

  /** Like `prefetchData`, for the first page and any others that are in memory. */
  async prefetchPages<Item>(query: PagedApiQuery<Item>): Promise<Item[]> {
    await this.prepareForPrefetch(query.queryKey);
    const { pages } = await this.client.fetchInfiniteQuery({
      ...this.getPagedQueryOptions(query),
      persister: undefined,
    });
    await this.persister.persistQueryByKey(query.queryKey, this.client);
    return pages.flatMap(page => page.items);
  }

  /** A screen that opens during the prefetch joins it, and must show the stored data meanwhile. */
  private async prepareForPrefetch(queryKey: QueryKey): Promise<void> {
    const storedData = await this.persister.retrieveQuery(hashKey(queryKey));
    this.client.setQueryData(queryKey, (currentData: unknown) => currentData ?? storedData);
    await this.client.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
  }
}
