import { createPostgresAuditStore } from './features/audit';
import { createPostgresSessionStore, createPostgresSignInFailureStore } from './features/auth';
import { createPostgresNotificationStore } from './features/notifications';
import { createPostgresProjectStore } from './features/projects';
import { createPostgresUserStore } from './features/users';
import type { Database } from './shared/database/connection';
import { createPostgresIdempotencyStore } from './shared/idempotency/createPostgresIdempotencyStore';
import type { Stores } from './Stores';

export function createPostgresStores(database: Database): Stores {
  return {
    audit: createPostgresAuditStore(database),
    idempotency: createPostgresIdempotencyStore(database),
    notifications: createPostgresNotificationStore(database),
    projects: createPostgresProjectStore(database),
    sessions: createPostgresSessionStore(database),
    signInFailures: createPostgresSignInFailureStore(database),
    users: createPostgresUserStore(database),
  };
}
