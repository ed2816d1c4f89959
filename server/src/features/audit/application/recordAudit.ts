import type { AuditEntry } from '@kosmark/domain';
import { v7 as createTimeOrderedId } from 'uuid';
import type { Caller } from '../../../Context';
import type { Transaction } from '../../../Stores';
import type { NewAuditEntry } from './AuditStore';

type AuditDetails = Pick<AuditEntry, 'action' | 'entity' | 'entityId' | 'entityLabel'> &
  Partial<Pick<AuditEntry, 'projectId' | 'previousValues' | 'newValues'>>;

export function createAuditEntry(
  { actor, device, now }: Caller,
  details: AuditDetails,
): NewAuditEntry {
  return {
    id: createTimeOrderedId(),
    userId: actor.id,
    device,
    at: now,
    projectId: null,
    previousValues: null,
    newValues: null,
    ...details,
  };
}

/** The values must hold no password or token. */
export function recordAudit(
  transaction: Transaction,
  caller: Caller,
  details: AuditDetails,
): Promise<void> {
  return transaction.audit.insertEntry(createAuditEntry(caller, details));
}
