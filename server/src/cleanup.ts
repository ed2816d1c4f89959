import { MINUTE_MS } from '@kosmark/domain';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ServerContext } from './Context';
import { removeAbandonedUploads } from './features/attachments';
import { removeExpiredSessions, removeExpiredSignInFailures } from './features/auth';

const CLEANUP_INTERVAL_MS = 60 * MINUTE_MS;

/** Each task is safe to run on several instances at once. */
const CLEANUP_TASKS = [removeExpiredSessions, removeExpiredSignInFailures, removeAbandonedUploads];

async function runCleanup(context: ServerContext, logger: FastifyBaseLogger): Promise<void> {
  for (const runTask of CLEANUP_TASKS) {
    try {
      await runTask(context);
    } catch (error) {
      logger.error({ err: error }, `The cleanup task ${runTask.name} failed`);
    }
  }
}

/** Runs the cleanup when `server` starts and then every hour. */
export function scheduleCleanup(server: FastifyInstance, context: ServerContext): void {
  let latestRun = Promise.resolve();
  const startRun = (): void => {
    latestRun = runCleanup(context, server.log);
  };
  const timer = setInterval(startRun, CLEANUP_INTERVAL_MS);

  server.addHook('onReady', async () => startRun());
  server.addHook('preClose', async () => {
    clearInterval(timer);
    await latestRun;
  });
}
