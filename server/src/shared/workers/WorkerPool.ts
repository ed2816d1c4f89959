import { ApiError } from '@kosmark/domain';
import { Semaphore } from 'es-toolkit';
import path from 'node:path';
import Piscina from 'piscina';

const IDLE_TIMEOUT_MS = 30_000;
const RETRY_AFTER_SECONDS = 30;

/** `.js` in the production bundle, and `.ts` when the server runs from its source. */
const MODULE_EXTENSION = path.extname(__filename);

interface WorkerPoolOptions {
  /** The path of a `*.worker` module without its extension. Its default export runs one task. */
  modulePath: string;
  threadCount: number;
  /** Running and waiting tasks together. One more is rejected with `rate_limited`. */
  maxTaskCount: number;
  /** A task that exceeds it fails without affecting the server. */
  maxHeapMb: number;
}

/** Runs CPU-bound tasks off the event loop. Threads start on demand and exit when idle. */
export class WorkerPool<Task, Result> {
  private readonly threads: Piscina<Task, Result>;
  private readonly semaphore: Semaphore;
  private readonly filename: string;
  private readonly maxTaskCount: number;
  private taskCount = 0;

  constructor({ modulePath, threadCount, maxTaskCount, maxHeapMb }: WorkerPoolOptions) {
    this.threads = new Piscina({
      execArgv: MODULE_EXTENSION === '.ts' ? ['--require', 'tsx/cjs'] : undefined,
      minThreads: 0,
      maxThreads: threadCount,
      idleTimeout: IDLE_TIMEOUT_MS,
      resourceLimits: { maxOldGenerationSizeMb: maxHeapMb },
    });
    this.semaphore = new Semaphore(threadCount);
    this.filename = modulePath + MODULE_EXTENSION;
    this.maxTaskCount = maxTaskCount;
  }

  /**
   * Calls `loadTask` only once a thread is free, so waiting tasks hold no data. Aborting `signal`
   * stops the task and rejects with `unavailable`.
   */
  async runTask(loadTask: () => Task | Promise<Task>, signal?: AbortSignal): Promise<Result> {
    if (this.taskCount >= this.maxTaskCount) {
      throw new ApiError('rate_limited', `The worker queue is full (${this.maxTaskCount} tasks)`, {
        retryAfter: RETRY_AFTER_SECONDS,
      });
    }
    this.taskCount += 1;
    await this.semaphore.acquire();
    try {
      signal?.throwIfAborted();
      // As a pool option, a `filename` that fails to load would raise an uncaught error.
      return await this.threads.run(await loadTask(), { filename: this.filename, signal });
    } catch (error) {
      throw signal?.aborted ? new ApiError('unavailable', 'The task was aborted') : error;
    } finally {
      this.taskCount -= 1;
      this.semaphore.release();
    }
  }

  stopThreads(): Promise<void> {
    return this.threads.destroy();
  }
}
