import { isMainThread } from 'node:worker_threads';

export default function runSampleTask({ action, flags }) {
  if (action === 'throw') {
    throw new Error('The sample task failed');
  }
  if (action === 'exit') {
    process.exit(1);
  }
  if (action === 'block') {
    // Sets flags[0] to signal the start, then blocks the thread until it is terminated.
    Atomics.store(flags, 0, 1);
    Atomics.notify(flags, 0);
    Atomics.wait(flags, 0, 1);
  }
  return { isMainThread };
}
