import type { DependencyContainer } from 'tsyringe';
import { createStore } from 'zustand/vanilla';
import {
  AppearanceSettings,
  DEVICE_ADAPTERS,
  removeStaleCacheEntries,
  removeStaleMedia,
  SessionManager,
  type Session,
} from '../../shared/infrastructure';
import { startSessionServices } from './startSessionServices';

interface RuntimeState {
  status: 'starting' | 'ready' | 'failed';
  /** The services of the signed-in user. Null while nobody is signed in. */
  sessionContainer: DependencyContainer | null;
}

/** Starts the app and runs one set of services for each session, with or without a user interface. */
export class AppRuntime {
  readonly store = createStore<RuntimeState>(() => ({
    status: 'starting',
    sessionContainer: null,
  }));
  private startup: Promise<void> | null = null;

  constructor(private readonly container: DependencyContainer) {
    container.resolve(SessionManager).store.subscribe(({ session }, previousState) => {
      if (session !== previousState.session) {
        this.store.setState({
          sessionContainer: session && startSessionServices(container, session),
        });
        session?.onEnd(() => void this.removeStaleData(null));
      }
    });
  }

  /** The screens and a background task share one startup. A failed one can be repeated. */
  startApp(): Promise<void> {
    this.startup ??= this.restoreState().then(
      () => this.store.setState({ status: 'ready' }),
      () => {
        this.startup = null;
        this.store.setState({ status: 'failed' });
      },
    );
    return this.startup;
  }

  private async restoreState(): Promise<void> {
    const sessionManager = this.container.resolve(SessionManager);
    await this.container.resolve(AppearanceSettings).loadAppearance();
    await sessionManager.restoreSession();
    void this.removeStaleData(sessionManager.store.getState().session);
  }

  /** Also runs at every launch, which completes a removal that failed or was interrupted. */
  private async removeStaleData(currentSession: Session | null): Promise<void> {
    const { cacheStorage, fileSystem } = this.container.resolve(DEVICE_ADAPTERS);
    await Promise.allSettled([
      removeStaleCacheEntries(cacheStorage, currentSession),
      removeStaleMedia(fileSystem, currentSession),
      fileSystem.removeTemporaryFiles(),
    ]);
  }
}
