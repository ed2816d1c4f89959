import type { AuditStore } from './features/audit';
import type { SessionStore, SignInFailureStore } from './features/auth';
import type { NotificationStore } from './features/notifications';
import type { ProjectStore } from './features/projects';
import type { UserStore } from './features/users';
import type { EventPublisher } from './shared/events/ServerEvent';
import type { IdempotencyStore } from './shared/idempotency/IdempotencyStore';

/** Stores hold no business rules. Each has a PostgreSQL and an in-memory implementation. */
export interface Stores {
  audit: AuditStore;
  idempotency: IdempotencyStore;
  notifications: NotificationStore;
  projects: ProjectStore;
  sessions: SessionStore;
  signInFailures: SignInFailureStore;
  users: UserStore;
}

export interface Transaction extends Stores, EventPublisher {}
