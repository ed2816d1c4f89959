import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { InMemoryKeyValueStorage } from '../../../../dev/adapters/InMemoryKeyValueStorage';
import { SessionCacheStorage } from '../cache/SessionCacheStorage';
import { QueryStore } from '../query/QueryStore';
import { Session } from '../session/Session';

const queryKey = ['notifications'];
const createStalledRequest = () => new Promise(() => {});

let storage;
let queryStore;
let observer;

beforeEach(() => {
  storage = new SessionCacheStorage(new InMemoryKeyValueStorage(), new Session(null, { id: 'id' }));
  queryStore = new QueryStore(null, storage);
});

afterEach(() => {
  observer?.destroy();
  queryStore.client.clear();
});

function observeQuery(queryFn) {
  observer = new QueryObserver(queryStore.client, { queryKey, queryFn, gcTime: Infinity });
  observer.subscribe(() => {});
}

async function restartWithStoredData(data) {
  await queryStore.prefetchData({ queryKey, fetchData: async () => data });
  queryStore.client.clear();
  queryStore = new QueryStore(null, storage);
}

describe('QueryStore', () => {
  test('restarts a first fetch that began before a change', async () => {
    const fetchData = jest
      .fn()
      .mockImplementationOnce(createStalledRequest)
      .mockResolvedValue('current');
    observeQuery(fetchData);
    await waitFor(() => expect(fetchData).toHaveBeenCalled());

    await queryStore.refetchVisibleQueries({ queryKey });

    expect(observer.getCurrentResult().data).toBe('current');
  });

  test('provides stored data while a prefetch is stalled', async () => {
    await restartWithStoredData('stored');
    const fetchData = jest.fn(createStalledRequest);
    queryStore.prefetchData({ queryKey, fetchData }).catch(() => {});
    await waitFor(() => expect(fetchData).toHaveBeenCalled());

    observeQuery(createStalledRequest);

    expect(observer.getCurrentResult().data).toBe('stored');
  });

  test('refetches data that was stored at a time in the future', async () => {
    const dateNowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2099-01-01'));
    await restartWithStoredData('stored');
    dateNowSpy.mockRestore();

    observeQuery(async () => 'current');

    await waitFor(() => expect(observer.getCurrentResult().data).toBe('current'));
  });

  test('removes a stored division query that is not in memory', async () => {
    await restartWithStoredData('stored');

    await queryStore.resetDivisionQueries();

    expect(await storage.getKeys()).toEqual([]);
  });
});
