import type { ServerContext } from '../../../Context';

export function removeExpiredSessions(context: ServerContext): Promise<void> {
  const now = new Date(context.getTime()).toISOString();
  return context.runInTransaction(({ sessions }) => sessions.deleteExpiredSessions(now));
}
