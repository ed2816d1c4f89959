import type { Stores } from '../../../server/src/Stores';
import { InMemoryAuditStore } from './InMemoryAuditStore';
import { InMemoryIdempotencyStore } from './InMemoryIdempotencyStore';
import { InMemoryNotificationStore } from './InMemoryNotificationStore';
import { InMemoryProjectStore } from './InMemoryProjectStore';
import { InMemorySessionStore } from './InMemorySessionStore';
import { InMemorySignInFailureStore } from './InMemorySignInFailureStore';
import { InMemoryUserStore } from './InMemoryUserStore';
import type { Tables } from './tables';

export function createInMemoryStores(tables: Tables): Stores {
  return {
    audit: new InMemoryAuditStore(tables),
    idempotency: new InMemoryIdempotencyStore(tables),
    notifications: new InMemoryNotificationStore(tables),
    projects: new InMemoryProjectStore(tables),
    sessions: new InMemorySessionStore(tables),
    signInFailures: new InMemorySignInFailureStore(tables),
    users: new InMemoryUserStore(tables),
  };
}
