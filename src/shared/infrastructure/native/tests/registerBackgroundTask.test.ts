import BackgroundFetch from 'react-native-background-fetch';
import { registerBackgroundTask } from '../registerBackgroundTask';

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const configureMock = BackgroundFetch.configure as jest.Mock;
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();

function emitAppEvent({ isTimeout = false } = {}) {
  const [, onEvent, onTimeout] = configureMock.mock.lastCall;
  return isTimeout ? onTimeout('fetch') : onEvent('fetch');
}

function emitHeadlessEvent({ isTimeout = false } = {}) {
  const [runHeadlessTask] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall!;
  return runHeadlessTask({ taskId: 'fetch', timeout: isTimeout });
}

function registerPendingTask() {
  const runTask = jest.fn((_signal: AbortSignal) => new Promise<void>(() => {}));
  registerBackgroundTask(runTask);
  return { isAborted: () => runTask.mock.lastCall?.[0].aborted };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

describe.each([
  ['a running app', emitAppEvent],
  ['a headless launch', emitHeadlessEvent],
])('registerBackgroundTask in %s', (_description, emitEvent) => {
  test.each([
    ['resolves', () => Promise.resolve()],
    ['rejects', () => Promise.reject(new Error('disk I/O error'))],
  ])('finishes the event when the task %s', async (_outcome, runTask) => {
    registerBackgroundTask(runTask);
    await emitEvent();
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  test('does not finish the event while the task runs', async () => {
    registerPendingTask();
    emitEvent();
    await jest.advanceTimersByTimeAsync(24_000);
    expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  });

  test('aborts the task after 25 s', () => {
    const task = registerPendingTask();
    emitEvent();
    jest.advanceTimersByTime(25_000);
    expect(task.isAborted()).toBe(true);
  });

  test('aborts the task on a system timeout', () => {
    const task = registerPendingTask();
    emitEvent();
    emitEvent({ isTimeout: true });
    expect(task.isAborted()).toBe(true);
  });

  test('finishes the event at once on a system timeout', () => {
    registerPendingTask();
    emitEvent();
    emitEvent({ isTimeout: true });
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });
});

describe('registerBackgroundTask', () => {
  test('requests events after termination and reboot', () => {
    registerPendingTask();
    expect(configureMock.mock.lastCall[0]).toMatchObject({
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
    });
  });

  test('logs a warning when Background App Refresh is off', async () => {
    configureMock.mockRejectedValueOnce(new Error('1'));
    registerPendingTask();
    await jest.runAllTimersAsync();
    expect(warnSpy.mock.lastCall?.[0]).toMatch('BackgroundFetch.configure failed');
  });
});
