import type { AttachmentStore } from './features/attachments';
import type { AuditStore } from './features/audit';
import type { SessionStore, SignInFailureStore } from './features/auth';
import type { CommentStore } from './features/comments';
import type { FinancialEntryStore } from './features/finance';
import type { HindranceStore } from './features/hindrances';
import type { ImportStore } from './features/imports';
import type { NotificationStore } from './features/notifications';
import type { ProjectStore } from './features/projects';
import type { ReportStore } from './features/reports';
import type { UpdateStore } from './features/updates';
import type { UserStore } from './features/users';
import type { EventPublisher } from './shared/events/ServerEvent';
import type { IdempotencyStore } from './shared/idempotency/IdempotencyStore';

/** Stores hold no business rules. Each has a PostgreSQL and an in-memory implementation. */
export interface Stores {
  attachments: AttachmentStore;
  audit: AuditStore;
  comments: CommentStore;
  financialEntries: FinancialEntryStore;
  hindrances: HindranceStore;
  idempotency: IdempotencyStore;
  imports: ImportStore;
  notifications: NotificationStore;
  projects: ProjectStore;
  reports: ReportStore;
  sessions: SessionStore;
  signInFailures: SignInFailureStore;
  updates: UpdateStore;
  users: UserStore;
}

export interface Transaction extends Stores, EventPublisher {}
