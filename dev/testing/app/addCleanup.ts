type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});

/** Runs `cleanup` when the current test ends, before those that were added earlier. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}
