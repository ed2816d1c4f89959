import { canAdminister, type AuditEntry, type AuditLogQuery, type Page } from '@kosmark/domain';
import type { RequestContext } from '../../../Context';
import { assertPermitted } from '../../../shared/errors/assertions';
import { readPage } from '../../../shared/pagination';

export async function listAuditEntries(
  { stores, actor }: RequestContext,
  query: AuditLogQuery,
): Promise<Page<AuditEntry>> {
  assertPermitted(canAdminister(actor), actor, 'read the audit log');
  return readPage(query, 'at', range => stores.audit.listEntries(query, range));
}
