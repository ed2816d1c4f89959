import { createContext, use } from 'react';
import type { DependencyContainer, InjectionToken } from 'tsyringe';

export const ContainerContext = createContext<DependencyContainer | null>(null);

export function useService<Service>(token: InjectionToken<Service>): Service {
  const container = use(ContainerContext);
  if (!container) {
    throw new Error('useService requires a ContainerContext provider');
  }
  return container.resolve(token);
}
