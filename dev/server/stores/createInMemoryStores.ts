import type { Stores } from '../../../server/src/Stores';
import { InMemoryAttachmentStore } from './InMemoryAttachmentStore';
import { InMemoryAuditStore } from './InMemoryAuditStore';
import { InMemoryCommentStore } from './InMemoryCommentStore';
import { InMemoryFinancialEntryStore } from './InMemoryFinancialEntryStore';
import { InMemoryHindranceStore } from './InMemoryHindranceStore';
import { InMemoryIdempotencyStore } from './InMemoryIdempotencyStore';
import { InMemoryImportStore } from './InMemoryImportStore';
import { InMemoryNotificationStore } from './InMemoryNotificationStore';
import { InMemoryProjectStore } from './InMemoryProjectStore';
import { InMemoryReportStore } from './InMemoryReportStore';
import { InMemorySessionStore } from './InMemorySessionStore';
import { InMemorySignInFailureStore } from './InMemorySignInFailureStore';
import { InMemoryUpdateStore } from './InMemoryUpdateStore';
import { InMemoryUserStore } from './InMemoryUserStore';
import type { Tables } from './tables';

export function createInMemoryStores(tables: Tables): Stores {
  return {
    attachments: new InMemoryAttachmentStore(tables),
    audit: new InMemoryAuditStore(tables),
    comments: new InMemoryCommentStore(tables),
    financialEntries: new InMemoryFinancialEntryStore(tables),
    hindrances: new InMemoryHindranceStore(tables),
    idempotency: new InMemoryIdempotencyStore(tables),
    imports: new InMemoryImportStore(tables),
    notifications: new InMemoryNotificationStore(tables),
    projects: new InMemoryProjectStore(tables),
    reports: new InMemoryReportStore(tables),
    sessions: new InMemorySessionStore(tables),
    signInFailures: new InMemorySignInFailureStore(tables),
    updates: new InMemoryUpdateStore(tables),
    users: new InMemoryUserStore(tables),
  };
}
