import { auditEntrySchema, auditLogQuerySchema, createPageSchema } from '@kosmark/domain';
import type { Router } from '../../shared/http/routing';
import { listAuditEntries } from './application/listAuditEntries';

export function registerAuditRoutes(router: Router): void {
  router.get(
    '/audit-log',
    {
      schema: {
        summary: 'List audit entries, newest first',
        querystring: auditLogQuerySchema,
        response: { 200: createPageSchema(auditEntrySchema) },
      },
    },
    request => listAuditEntries(request.callerContext, request.query),
  );
}
