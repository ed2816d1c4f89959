import path from 'node:path';
import { WorkerPool } from '../WorkerPool';

let pool;

function createPool(moduleName = 'runSampleTask') {
  pool = new WorkerPool({
    modulePath: path.join(__dirname, moduleName),
    threadCount: 1,
    maxTaskCount: 2,
    maxHeapMb: 128,
  });
}

function runAction(action) {
  return pool.runTask(() => ({ action }));
}

/** Resolves once the only thread is blocked. `abortTask` resolves the error of that task. */
async function blockThread() {
  const flags = new Int32Array(new SharedArrayBuffer(4));
  const controller = new AbortController();
  const result = pool.runTask(() => ({ action: 'block', flags }), controller.signal);
  await Atomics.waitAsync(flags, 0, 0).value;
  return {
    abortTask() {
      controller.abort();
      return result.catch(error => error);
    },
  };
}

beforeEach(() => createPool());
afterEach(() => pool.stopThreads());

test('runTask runs the module outside the main thread', async () => {
  expect(await runAction('return')).toEqual({ isMainThread: false });
});

test('runTask rejects with the error of the task', async () => {
  await expect(runAction('throw')).rejects.toMatchObject({ message: 'The sample task failed' });
});

test('runTask rejects when the module cannot be loaded', async () => {
  createPool('absentModule');

  await expect(runAction('return')).rejects.toMatchObject({
    message: expect.stringContaining('absentModule'),
  });
});

test('runTask replaces a thread that has exited', async () => {
  await Promise.allSettled([runAction('exit')]);

  expect(await runAction('return')).toEqual({ isMainThread: false });
});

test('runTask rejects a running task with unavailable when its signal aborts', async () => {
  const { abortTask } = await blockThread();

  expect(await abortTask()).toMatchObject({ code: 'unavailable' });
});

test('runTask does not load a waiting task while the thread is busy', async () => {
  const { abortTask } = await blockThread();
  const loadTask = jest.fn(() => ({ action: 'return' }));

  const result = pool.runTask(loadTask);
  await new Promise(setImmediate);
  const loadCount = loadTask.mock.calls.length;
  await Promise.all([abortTask(), result]);

  expect(loadCount).toBe(0);
});

test('runTask runs a waiting task after the running task ends', async () => {
  const { abortTask } = await blockThread();
  const result = runAction('return');

  await abortTask();

  expect(await result).toEqual({ isMainThread: false });
});

test('runTask rejects with rate_limited beyond maxTaskCount', async () => {
  const results = await Promise.allSettled([
    runAction('return'),
    runAction('return'),
    runAction('return'),
  ]);

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { status: 'fulfilled' },
    { reason: { code: 'rate_limited' } },
  ]);
});
