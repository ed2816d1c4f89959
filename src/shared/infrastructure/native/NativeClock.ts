import type { CancelTimer, Clock } from '../../application/ports';

export class NativeClock implements Clock {
  getTime(): number {
    return Date.now();
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  }
}
