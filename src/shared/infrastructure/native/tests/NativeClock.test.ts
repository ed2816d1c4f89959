import { NativeClock } from '../NativeClock';

beforeEach(() => jest.useFakeTimers({ now: 1_800_000_000_000 }));
afterEach(() => jest.useRealTimers());

describe('NativeClock', () => {
  test('getTime returns the system time', () => {
    expect(new NativeClock().getTime()).toBe(1_800_000_000_000);
  });

  test('startTimer calls back after delayMs', () => {
    const callback = jest.fn(Date.now);
    new NativeClock().startTimer(callback, 500);
    jest.runAllTimers();
    expect(callback).toHaveReturnedWith(1_800_000_000_500);
  });

  test('startTimer does not call back after cancellation', () => {
    const callback = jest.fn();
    const cancelTimer = new NativeClock().startTimer(callback, 500);
    cancelTimer();
    jest.runAllTimers();
    expect(callback).not.toHaveBeenCalled();
  });
});
