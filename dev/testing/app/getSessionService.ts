import type { DependencyContainer, InjectionToken } from 'tsyringe';
import { AppRuntime } from '../../../src/app/bootstrap/AppRuntime';

export function getSessionService<Service>(
  appContainer: DependencyContainer,
  token: InjectionToken<Service>,
): Service {
  const { sessionContainer } = appContainer.resolve(AppRuntime).store.getState();
  if (!sessionContainer) {
    throw new Error('getSessionService requires a signed-in user');
  }
  return sessionContainer.resolve(token);
}
