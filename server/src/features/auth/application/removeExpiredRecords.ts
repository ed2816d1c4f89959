import { DAY_MS } from '@kosmark/domain';
import type { ServerContext } from '../../../Context';

const FAILURE_RETENTION_MS = 30 * DAY_MS;

export function removeExpiredSessions(context: ServerContext): Promise<void> {
  const now = new Date(context.getTime()).toISOString();
  return context.runInTransaction(({ sessions }) => sessions.deleteExpiredSessions(now));
}

export function removeExpiredSignInFailures(context: ServerContext): Promise<void> {
  const cutoff = new Date(context.getTime() - FAILURE_RETENTION_MS).toISOString();
  return context.runInTransaction(({ signInFailures }) =>
    signInFailures.deleteFailuresBefore(cutoff),
  );
}
