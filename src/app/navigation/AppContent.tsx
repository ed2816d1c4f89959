import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SignInScreen } from '../../features/auth';
import { useService } from '../../shared/hooks';
import { DEVICE_ADAPTERS } from '../../shared/infrastructure';
import { AppRuntime } from '../bootstrap/AppRuntime';
import { SessionProviders } from '../providers/SessionProviders';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { RootNavigator } from './RootNavigator';

/** Chooses between the splash screen, Sign-in and the signed-in screens. */
export function AppContent(): ReactElement | null {
  const runtime = useService(AppRuntime);
  const { appLifecycle, secureStorage } = useService(DEVICE_ADAPTERS);
  const { status, sessionContainer } = useStore(runtime.store);

  useEffect(
    () => void runtime.startApp().then(() => appLifecycle.hideSplashScreen()),
    [appLifecycle, runtime],
  );

  if (status === 'starting') {
    return null;
  }
  if (status === 'failed') {
    const restartApp = (): Promise<void> => runtime.startApp();
    return (
      <RecoveryScreen
        onRetry={restartApp}
        onDiscardSession={() => secureStorage.removeSecret().then(restartApp, restartApp)}
      />
    );
  }
  if (!sessionContainer) {
    return <SignInScreen />;
  }
  return (
    <SessionProviders container={sessionContainer}>
      <RootNavigator />
    </SessionProviders>
  );
}
