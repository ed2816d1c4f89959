import BackgroundFetch from 'react-native-background-fetch';

const MIN_INTERVAL_MINUTES = 15;
// Both platforms allow about 30 seconds; the rest is for the task to save its state.
const TASK_TIMEOUT_MS = 25_000;

/**
 * Asks the operating system to call `runTask` periodically, on Android also after the app is
 * terminated. Must be called while the bundle loads, so that a headless launch finds the task.
 */
export function registerBackgroundTask(runTask: (signal: AbortSignal) => Promise<void>): void {
  const controllersByTaskId = new Map<string, AbortController>();

  async function handleEvent(taskId: string): Promise<void> {
    const controller = new AbortController();
    controllersByTaskId.set(taskId, controller);
    const timerId = setTimeout(() => controller.abort(), TASK_TIMEOUT_MS);
    try {
      await runTask(controller.signal);
    } catch (error) {
      console.warn(`Background task failed: taskId=${taskId}`, error);
    } finally {
      clearTimeout(timerId);
      BackgroundFetch.finish(taskId);
    }
  }

  function handleTimeout(taskId: string): void {
    controllersByTaskId.get(taskId)?.abort();
    BackgroundFetch.finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async event =>
    event.timeout ? handleTimeout(event.taskId) : handleEvent(event.taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: MIN_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
    },
    handleEvent,
    handleTimeout,
  ).catch((error: unknown) => {
    // iOS rejects when Background App Refresh is off.
    console.warn('BackgroundFetch.configure failed; uploads run only in the foreground', error);
  });
}
