import { MINUTE_MS } from '@kosmark/domain';
import { omit } from 'es-toolkit/object';
import { createStore } from 'zustand/vanilla';
import type { CancelTimer, Clock } from '../../../shared/application/ports';

const RETRY_DELAYS_MS = [30_000, 2 * MINUTE_MS, 10 * MINUTE_MS];

export type Backoff = { failureCount: number } & (
  | { status: 'waiting'; startTime: number; delayMs: number; cancelTimer: CancelTimer }
  | { status: 'due' | 'exhausted' }
);

/**
 * The backoff of each record, by id. Only timers make a record due, so a change of the phone's
 * clock has no effect. Nothing is stored, because a launch retries every record at once.
 */
export class RetrySchedule {
  readonly store = createStore<Record<string, Backoff>>(() => ({}));

  constructor(private readonly clock: Clock) {}

  isDue(id: string): boolean {
    return (this.store.getState()[id]?.status ?? 'due') === 'due';
  }

  recordFailure(id: string): void {
    const failureCount = (this.store.getState()[id]?.failureCount ?? 0) + 1;
    const delayMs = RETRY_DELAYS_MS[failureCount - 1];
    if (delayMs === undefined) {
      this.setBackoff(id, { failureCount, status: 'exhausted' });
      return;
    }
    const cancelTimer = this.clock.startTimer(
      () => this.setBackoff(id, { failureCount, status: 'due' }),
      delayMs,
    );
    const startTime = this.clock.getTime();
    this.setBackoff(id, { failureCount, status: 'waiting', startTime, delayMs, cancelTimer });
  }

  /** Makes the records due, with all their attempts. Defaults to every record. */
  resetBackoffs(ids: string[] = Object.keys(this.store.getState())): void {
    const backoffsById = this.store.getState();
    for (const id of ids) {
      const backoff = backoffsById[id];
      if (backoff?.status === 'waiting') {
        backoff.cancelTimer();
      }
    }
    this.store.setState(omit(backoffsById, ids), true);
  }

  private setBackoff(id: string, backoff: Backoff): void {
    this.store.setState({ [id]: backoff });
  }
}
