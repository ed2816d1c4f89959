import type { DependencyContainer } from 'tsyringe';
import { OutboxSender } from '../../features/outbox';
import { AppRuntime } from './AppRuntime';

/** Drains the outbox. `signal` aborts when the operating system is about to suspend the app. */
export async function runBackgroundSync(
  container: DependencyContainer,
  signal: AbortSignal,
): Promise<void> {
  const suspension = new Promise(resolve => signal.addEventListener('abort', resolve));
  const runtime = container.resolve(AppRuntime);
  await runtime.startApp();
  const { sessionContainer } = runtime.store.getState();
  // Each uploaded file is checkpointed, so an interrupted drain resumes where it stopped.
  await Promise.race([sessionContainer?.resolve(OutboxSender).drainOutbox(), suspension]);
}
