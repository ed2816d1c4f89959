import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import type { DependencyContainer } from 'tsyringe';
import { ContainerContext } from '../../shared/hooks';
import { QueryStore } from '../../shared/infrastructure';
import { ConfirmationProvider, ToastProvider } from '../../shared/ui';

export function SessionProviders({
  container,
  children,
}: PropsWithChildren<{ container: DependencyContainer }>): ReactElement {
  return (
    <ContainerContext value={container}>
      <QueryClientProvider client={container.resolve(QueryStore).client}>
        <ToastProvider>
          <ConfirmationProvider>{children}</ConfirmationProvider>
        </ToastProvider>
      </QueryClientProvider>
    </ContainerContext>
  );
}
