import multipart from '@fastify/multipart';
import { registerAttachmentRoutes } from './features/attachments';
import { registerAuditRoutes } from './features/audit';
import { registerCommentRoutes } from './features/comments';
import { registerFinanceRoutes } from './features/finance';
import { registerHindranceRoutes } from './features/hindrances';
import { registerImportRoutes } from './features/imports';
import { registerNotificationRoutes } from './features/notifications';
import { registerProjectRoutes } from './features/projects';
import { registerReportRoutes } from './features/reports';
import { registerUpdateRoutes } from './features/updates';
import { registerUserRoutes } from './features/users';
import type { Router } from './shared/http/routing';

/** Registers every route that requires a session. */
export async function registerProtectedRoutes(router: Router): Promise<void> {
  await router.register(multipart);
  registerAttachmentRoutes(router);
  registerAuditRoutes(router);
  registerCommentRoutes(router);
  registerFinanceRoutes(router);
  registerHindranceRoutes(router);
  registerImportRoutes(router);
  registerNotificationRoutes(router);
  registerProjectRoutes(router);
  registerReportRoutes(router);
  registerUpdateRoutes(router);
  registerUserRoutes(router);
}
