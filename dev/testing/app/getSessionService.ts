import { invariant } from 'es-toolkit/util';
import type { DependencyContainer, InjectionToken } from 'tsyringe';
import { AppRuntime } from '../../../src/app/bootstrap/AppRuntime';

export function getSessionService<Service>(
  appContainer: DependencyContainer,
  token: InjectionToken<Service>,
): Service {
  const { sessionContainer } = appContainer.resolve(AppRuntime).store.getState();
  invariant(sessionContainer, 'getSessionService requires a signed-in user');
  return sessionContainer.resolve(token);
}
