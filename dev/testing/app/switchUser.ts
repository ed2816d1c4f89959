import type { Credentials } from '@kosmark/domain';
import type { DependencyContainer } from 'tsyringe';
import { AppRuntime } from '../../../src/app/bootstrap/AppRuntime';
import { SessionManager } from '../../../src/shared/infrastructure';

/** Signs the current user out and another in, without the screens. */
export async function switchUser(
  container: DependencyContainer,
  { email, password }: Credentials,
): Promise<void> {
  await container.resolve(AppRuntime).startApp();
  const sessionManager = container.resolve(SessionManager);
  await sessionManager.signOut();
  await sessionManager.signIn({ email, password });
}
