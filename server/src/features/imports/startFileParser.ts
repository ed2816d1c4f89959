import { ApiError } from '@kosmark/domain';
import path from 'node:path';
import type { Router } from '../../shared/http/routing';
import { WorkerPool } from '../../shared/workers/WorkerPool';
import type { FileParser, ImportTask } from './application/ImportTask';
import type { WorkerResult } from './parseImportFile.worker';

/** Below the 60 seconds after which the app abandons a stalled upload. */
const PARSE_TIMEOUT_MS = 50_000;

/** The parser's thread stops when `router` closes. */
export function startFileParser(router: Router): FileParser {
  const workerPool = new WorkerPool<ImportTask, WorkerResult>({
    modulePath: path.join(__dirname, 'parseImportFile.worker'),
    threadCount: 1,
    maxTaskCount: 10,
    maxHeapMb: 512,
  });
  router.addHook('onClose', () => workerPool.stopThreads());

  return async function parseFile(task) {
    const result = await workerPool.runTask(() => task, AbortSignal.timeout(PARSE_TIMEOUT_MS));
    if ('code' in result) {
      throw new ApiError(result.code, result.message, result.details);
    }
    return result;
  };
}
