import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ApiClient, QueryStore, type ApiQuery, type PagedApiQuery } from '../infrastructure';
import { useService } from './useService';

interface LoadState {
  /** `ready` whenever there is data to show, even if the latest refetch failed. */
  status: 'loading' | 'error' | 'ready';
  /** Never rejects. */
  refetchData: () => Promise<unknown>;
}

export interface QueryState<Data> extends LoadState {
  data: Data | undefined;
  error: Error | null;
}

export interface NextPage {
  status: 'idle' | 'loading' | 'error';
  loadPage: () => void;
}

export interface ListState<Item> extends LoadState {
  items: Item[];
  /** Set while another page exists. */
  nextPage?: NextPage;
}

function getLoadStatus(result: { data: unknown; isError: boolean }): LoadState['status'] {
  if (result.data !== undefined) {
    return 'ready';
  }
  return result.isError ? 'error' : 'loading';
}

export function useApiQuery<Data>({ queryKey, fetchData }: ApiQuery<Data>): QueryState<Data> {
  const api = useService(ApiClient);
  const result = useQuery({ queryKey, queryFn: () => fetchData(api) });
  return {
    data: result.data,
    error: result.error,
    status: getLoadStatus(result),
    refetchData: () => result.refetch(),
  };
}

const NO_ITEMS: never[] = [];

/** For a list that is fetched whole. */
export function useApiList<Item>(query: ApiQuery<Item[]>): ListState<Item> {
  const { data: items = NO_ITEMS, status, refetchData } = useApiQuery(query);
  return { items, status, refetchData };
}

function getNextPageStatus(result: UseInfiniteQueryResult): NextPage['status'] {
  if (result.isFetching) {
    return 'loading';
  }
  return result.isFetchNextPageError ? 'error' : 'idle';
}

export function usePagedApiQuery<Item>(query: PagedApiQuery<Item>): ListState<Item> {
  const result = useInfiniteQuery(useService(QueryStore).getPagedQueryOptions(query));
  const items = useMemo(() => result.data?.pages.flatMap(page => page.items) ?? [], [result.data]);
  return {
    items,
    status: getLoadStatus(result),
    refetchData: () => result.refetch(),
    nextPage: result.hasNextPage
      ? {
          status: getNextPageStatus(result),
          loadPage: () => void result.fetchNextPage({ cancelRefetch: false }),
        }
      : undefined,
  };
}
