import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { DependencyContainer } from 'tsyringe';
import { AppContent } from './src/app/navigation/AppContent';
import { AppearanceProvider } from './src/app/providers/AppearanceProvider';
import { ErrorBoundary } from './src/app/providers/ErrorBoundary';
import { ContainerContext } from './src/shared/hooks';

export function App({ container }: { container: DependencyContainer }): ReactElement {
  return (
    <ContainerContext value={container}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppearanceProvider>
            <ErrorBoundary>
              <AppContent />
            </ErrorBoundary>
          </AppearanceProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ContainerContext>
  );
}
