import { FakeClock } from '../FakeClock';

describe('FakeClock', () => {
  test('advanceTime fires due timers in order, each at its due time', () => {
    const clock = new FakeClock(1000);
    const firingTimes: number[] = [];
    [30, 10, 51].forEach(delayMs =>
      clock.startTimer(() => firingTimes.push(clock.getTime()), delayMs),
    );

    clock.advanceTime(50);

    expect(firingTimes).toEqual([1010, 1030]);
  });

  test('advanceTime fires a timer that another timer starts within the duration', () => {
    const clock = new FakeClock(0);
    const callback = jest.fn();
    clock.startTimer(() => clock.startTimer(callback, 20), 20);

    clock.advanceTime(40);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  test('a cancelled timer does not fire', () => {
    const clock = new FakeClock(0);
    const callback = jest.fn();
    const cancelTimer = clock.startTimer(callback, 20);

    cancelTimer();
    clock.advanceTime(20);

    expect(callback).not.toHaveBeenCalled();
  });

  test('setTime sets the time of a clock that has advanced', () => {
    const clock = new FakeClock(5000);
    clock.advanceTime(10);

    clock.setTime(0);

    expect(clock.getTime()).toBe(0);
  });

  test('setTime keeps the remaining delay of a pending timer', () => {
    const clock = new FakeClock(5000);
    clock.startTimer(jest.fn(), 30);
    clock.advanceTime(10);

    clock.setTime(0);

    expect(clock.getPendingDelays()).toEqual([20]);
  });
});
