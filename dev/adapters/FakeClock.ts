import { minBy } from 'es-toolkit';
import type { CancelTimer, Clock } from '../../src/shared/application/ports';

const TICK_INTERVAL_MS = 10;

interface Timer {
  callback: () => void;
  dueUptimeMs: number;
}

/** Does not advance until `advanceTime` or `startTicking` is called. */
export class FakeClock implements Clock {
  private uptimeMs = 0;
  private readonly timers = new Set<Timer>();
  private tickInterval?: ReturnType<typeof setInterval>;

  constructor(private bootTime: number = Date.now()) {}

  getTime(): number {
    return this.bootTime + this.uptimeMs;
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { callback, dueUptimeMs: this.uptimeMs + Math.max(0, delayMs) };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  /** Fires the timers that fall due, in order. Their asynchronous work is not awaited. */
  advanceTime(durationMs: number): void {
    const targetUptimeMs = this.uptimeMs + durationMs;
    let timer = this.findNextTimer();
    while (timer && timer.dueUptimeMs <= targetUptimeMs) {
      this.timers.delete(timer);
      this.uptimeMs = timer.dueUptimeMs;
      timer.callback();
      timer = this.findNextTimer();
    }
    this.uptimeMs = targetUptimeMs;
  }

  /** Changes the time as a user does in Settings. Timers keep their remaining delays. */
  setTime(time: number): void {
    this.bootTime = time - this.uptimeMs;
  }

  /** Returns the remaining delay of each pending timer, shortest first. */
  getPendingDelays(): number[] {
    return [...this.timers].map(timer => timer.dueUptimeMs - this.uptimeMs).sort((a, b) => a - b);
  }

  /** Makes the clock also advance with real time. */
  startTicking(): void {
    this.stopTicking();
    let previousTickTime = Date.now();
    this.tickInterval = setInterval(() => {
      const elapsedMs = Date.now() - previousTickTime;
      previousTickTime += elapsedMs;
      this.advanceTime(elapsedMs);
    }, TICK_INTERVAL_MS);
  }

  stopTicking(): void {
    clearInterval(this.tickInterval);
  }

  private findNextTimer(): Timer | undefined {
    return minBy([...this.timers], timer => timer.dueUptimeMs);
  }
}
