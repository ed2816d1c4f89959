import { MINUTE_MS } from '@kosmark/domain';
import { noop } from 'es-toolkit/function';
import { FakeAppLifecycle } from '../../../../dev/adapters/FakeAppLifecycle';
import { FakeClock } from '../../../../dev/adapters/FakeClock';
import { FakeConnectivity } from '../../../../dev/adapters/FakeConnectivity';
import { InMemoryKeyValueStorage } from '../../../../dev/adapters/InMemoryKeyValueStorage';
import { SessionCacheStorage } from '../cache/SessionCacheStorage';
import { Session } from '../session/Session';
import { Synchronizer } from '../sync/Synchronizer';

const CHANGE = { entity: 'project', id: 'project' } as const;

/** Resolves after the first full sync. The WebSocket never opens. */
async function startSynchronizer() {
  const session = new Session(null, { id: 'session' });
  const dependencies = {
    appLifecycle: new FakeAppLifecycle(),
    clock: new FakeClock(),
    connectivity: new FakeConnectivity(),
    session,
    storage: new SessionCacheStorage(new InMemoryKeyValueStorage(), session),
    projectCache: { loadStoredProjects: jest.fn() },
    cacheUpdater: { applyChanges: jest.fn(), reconcileCaches: jest.fn() },
    liveConnection: { onMessage: () => noop },
  };
  const synchronizer = new Synchronizer(dependencies);
  synchronizer.startSync();
  await synchronizer.applyChanges([]);
  return { ...dependencies, synchronizer };
}

describe('the next full sync', () => {
  test('is due 5 minutes after the previous one', async () => {
    const { clock } = await startSynchronizer();

    expect(clock.getPendingDelays()).toEqual([5 * MINUTE_MS]);
  });

  test('is not postponed by a change that the user makes', async () => {
    const { clock, synchronizer } = await startSynchronizer();
    clock.advanceTime(4 * MINUTE_MS);

    await synchronizer.applyChanges([CHANGE]);

    expect(clock.getPendingDelays()).toEqual([MINUTE_MS]);
  });

  test('is due 3 seconds after a return to the foreground, although a change is applied', async () => {
    const { appLifecycle, clock, synchronizer } = await startSynchronizer();
    appLifecycle.enterForeground();

    await synchronizer.applyChanges([CHANGE]);

    expect(clock.getPendingDelays()).toEqual([3_000]);
  });

  test('is due 15 seconds after a change that could not be fetched', async () => {
    const { cacheUpdater, clock, synchronizer } = await startSynchronizer();
    cacheUpdater.applyChanges.mockRejectedValueOnce(new Error('The request failed'));

    await synchronizer.applyChanges([CHANGE]);

    expect(clock.getPendingDelays()).toEqual([15_000]);
  });
});
