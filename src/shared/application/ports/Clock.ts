export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change it, so it is not monotonic. */
  getTime(): number;
  /** Timers do not fire while the app is suspended. */
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}
