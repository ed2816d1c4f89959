import type { DependencyContainer } from 'tsyringe';
import { Synchronizer } from '../../shared/infrastructure';
import { AppRuntime } from './AppRuntime';

/** `signal` aborts when the operating system is about to suspend the app. */
export async function runBackgroundSync(
  container: DependencyContainer,
  signal: AbortSignal,
): Promise<void> {
  const runtime = container.resolve(AppRuntime);
  await runtime.startApp();
  const { sessionContainer } = runtime.store.getState();
  if (!signal.aborted) {
    await sessionContainer?.resolve(Synchronizer).runFullSync();
  }
}
