import { Mutex } from 'es-toolkit';
import type { Persistence } from '../../../server/src/Context';
import type { EventSubscriber, ServerEvent } from '../../../server/src/shared/events/ServerEvent';
import { createInMemoryStores } from './createInMemoryStores';
import { createTables } from './tables';

/** A transaction holds a mutex and works on a snapshot, which replaces the tables on commit. */
export function createInMemoryPersistence(): Persistence {
  const tables = createTables();
  const mutex = new Mutex();
  let eventSubscriber: EventSubscriber | undefined;

  return {
    stores: createInMemoryStores(tables),
    async runInTransaction(operation) {
      await mutex.acquire();
      try {
        const snapshot = createTables(tables);
        const pendingEvents: ServerEvent[] = [];
        const result = await operation({
          ...createInMemoryStores(snapshot),
          publishEvents: events => pendingEvents.push(...events),
        });
        Object.assign(tables, snapshot);
        pendingEvents.forEach(event => eventSubscriber?.onEvent(event));
        return result;
      } finally {
        mutex.release();
      }
    },
    async subscribeToEvents(subscriber) {
      eventSubscriber = subscriber;
    },
    checkHealth: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}
