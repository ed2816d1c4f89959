import type { StoredUpdate } from './UpdateStore';

/** The `entityLabel` of an update, and of its comments, in the audit log. */
export function formatUpdateLabel(update: Pick<StoredUpdate, 'physicalPct'>): string {
  return `${update.physicalPct}%`;
}
