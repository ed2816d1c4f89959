import path from 'node:path';
import type { Router } from '../../shared/http/routing';
import { WorkerPool } from '../../shared/workers/WorkerPool';
import type { ReportTask } from './application/ReportTask';

/** The pool's threads stop when `router` closes. */
export function startReportPool(
  router: Router,
  workerName: string,
): WorkerPool<ReportTask, Uint8Array> {
  const workerPool = new WorkerPool<ReportTask, Uint8Array>({
    modulePath: path.join(__dirname, workerName),
    threadCount: 2,
    maxTaskCount: 200,
    maxHeapMb: 512,
  });
  router.addHook('onClose', () => workerPool.stopThreads());
  return workerPool;
}
