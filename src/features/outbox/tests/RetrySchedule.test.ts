import { FakeClock } from '../../../../dev/adapters/FakeClock';
import { RetrySchedule } from '../application/RetrySchedule';

let clock: FakeClock;
let schedule: RetrySchedule;

beforeEach(() => {
  clock = new FakeClock();
  schedule = new RetrySchedule(clock);
});

function recordFailureAndWait() {
  schedule.recordFailure('record');
  const [delayMs] = clock.getPendingDelays();
  clock.advanceTime(delayMs ?? 0);
  return delayMs;
}

describe('RetrySchedule', () => {
  test('delays by 30 s, 2 min and 10 min, and then starts no timer', () => {
    const delaysMs = Array.from({ length: 4 }, recordFailureAndWait);

    expect(delaysMs).toEqual([30_000, 120_000, 600_000, undefined]);
  });

  test('is due after its delay when the clock jumps back to 1970', () => {
    schedule.recordFailure('record');

    clock.setTime(0);
    clock.advanceTime(30_000);

    expect(schedule.isDue('record')).toBe(true);
  });

  test('is not due early when the clock jumps forward', () => {
    schedule.recordFailure('record');

    clock.setTime(Date.UTC(2099, 0));
    clock.advanceTime(29_999);

    expect(schedule.isDue('record')).toBe(false);
  });

  test('starts again at 30 s after a reset', () => {
    recordFailureAndWait();
    schedule.recordFailure('record');

    schedule.resetBackoffs();
    schedule.recordFailure('record');

    expect(clock.getPendingDelays()).toEqual([30_000]);
  });
});
