import type { Page } from '@kosmark/domain';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import type { ApiClient } from '../api/ApiClient';
import type { SessionCacheStorage } from '../cache/SessionCacheStorage';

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
    storage: SessionCacheStorage,
  ) {
    this.persister = createQueryPersister({
      storage: {
        getItem: key => storage.getItem(key),
        setItem: (key, value) => storage.setItems({ [key]: value }),
        removeItem: key => storage.removeItems([key]),
      },
      maxAge: Infinity,
    });
    this.client = new QueryClient({
      defaultOptions: {
        // `Synchronizer` decides when to fetch again, so the library neither pauses nor retries.
        queries: {
          persister: this.persister.persisterFn,
          networkMode: 'always',
          retry: false,
          refetchOnWindowFocus: false,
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

  /** Fetches `query` from the server, never from storage, and stores it. */
  async prefetchData<Data>({ queryKey, fetchData }: ApiQuery<Data>): Promise<Data> {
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
    const { pages } = await this.client.fetchInfiniteQuery({
      ...this.getPagedQueryOptions(query),
      persister: undefined,
    });
    await this.persister.persistQueryByKey(query.queryKey, this.client);
    return pages.flatMap(page => page.items);
  }
}
