import { waitFor } from '@testing-library/react-native';
import type { DependencyContainer } from 'tsyringe';
import { LiveConnection, Synchronizer } from '../../../src/shared/infrastructure';
import { getSessionService } from './getSessionService';

/**
 * Resolves after the full sync that the opening WebSocket starts, whether it succeeds or fails.
 * Call it directly after the sign-in, before the socket's first message can arrive.
 */
export async function waitForLaunchSync(container: DependencyContainer): Promise<void> {
  await new Promise(resolve => getSessionService(container, LiveConnection).onMessage(resolve));
  const { store } = getSessionService(container, Synchronizer);
  await waitFor(() => expect(store.getState().isSyncing).toBe(false));
}
