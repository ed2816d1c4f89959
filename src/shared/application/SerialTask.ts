/** Never runs `task` concurrently. Any number of requests during a run cause one more run. */
export class SerialTask {
  private activeRun: Promise<void> | null = null;
  private isRequested = false;

  /** `task` must not reject. */
  constructor(private readonly task: () => Promise<void>) {}

  /** Resolves when no run is active or requested. */
  requestRun(): Promise<void> {
    this.isRequested = true;
    // Deferred, so that `activeRun` is set before `task` can request another run.
    this.activeRun ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.activeRun;
  }

  private async runWhileRequested(): Promise<void> {
    try {
      while (this.isRequested) {
        this.isRequested = false;
        await this.task();
      }
    } finally {
      this.activeRun = null;
    }
  }
}
