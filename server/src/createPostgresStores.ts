import { createPostgresAttachmentStore } from './features/attachments';
import { createPostgresAuditStore } from './features/audit';
import { createPostgresSessionStore, createPostgresSignInFailureStore } from './features/auth';
import { createPostgresCommentStore } from './features/comments';
import { createPostgresFinancialEntryStore } from './features/finance';
import { createPostgresHindranceStore } from './features/hindrances';
import { createPostgresImportStore } from './features/imports';
import { createPostgresNotificationStore } from './features/notifications';
import { createPostgresProjectStore } from './features/projects';
import { createPostgresReportStore } from './features/reports';
import { createPostgresUpdateStore } from './features/updates';
import { createPostgresUserStore } from './features/users';
import type { Database } from './shared/database/connection';
import { createPostgresIdempotencyStore } from './shared/idempotency/createPostgresIdempotencyStore';
import type { Stores } from './Stores';

export function createPostgresStores(database: Database): Stores {
  return {
    attachments: createPostgresAttachmentStore(database),
    audit: createPostgresAuditStore(database),
    comments: createPostgresCommentStore(database),
    financialEntries: createPostgresFinancialEntryStore(database),
    hindrances: createPostgresHindranceStore(database),
    idempotency: createPostgresIdempotencyStore(database),
    imports: createPostgresImportStore(database),
    notifications: createPostgresNotificationStore(database),
    projects: createPostgresProjectStore(database),
    reports: createPostgresReportStore(database),
    sessions: createPostgresSessionStore(database),
    signInFailures: createPostgresSignInFailureStore(database),
    updates: createPostgresUpdateStore(database),
    users: createPostgresUserStore(database),
  };
}
