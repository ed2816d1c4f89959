import { render, screen, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import type { DependencyContainer } from 'tsyringe';
import { App } from '../../../App';
import { createContainer } from '../../../src/app/bootstrap/createContainer';
import type { FakeDevice } from '../../adapters/FakeDevice';
import { applyMapCondition, type MapCondition } from '../../adapters/views/applyMapCondition';
import { FakeDatePicker } from '../../adapters/views/FakeDatePicker';
import { FakeMapView } from '../../adapters/views/FakeMapView';
import { FakePdfView } from '../../adapters/views/FakePdfView';
import type { TestUser } from '../server/startTestServer';
import { addCleanup } from './addCleanup';
import { createTestDevice } from './createTestDevice';
import type { AppQueries } from './screenActions';
import type { AppServer } from './startAppServer';
import { switchUser } from './switchUser';
import { waitForLaunchSync } from './waitForLaunchSync';

const SCREEN_METRICS: Metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 24, left: 0 },
};

type ServerAddress = Pick<AppServer, 'url'>;

interface RenderOptions {
  /** Signs in without the form. Omit it to start signed out, or in the session of `device`. */
  user?: TestUser;
  /** From `createTestDevice`, for a test that prepares the phone before the launch. */
  device?: FakeDevice;
  mapCondition?: MapCondition;
}

interface Launch {
  device: FakeDevice;
  container: DependencyContainer;
}

export interface RunningApp extends Launch {
  /** Kills the app and launches it again on the same device. */
  restartApp(): Promise<RunningApp>;
}

async function launchApp(server: ServerAddress, options: RenderOptions): Promise<Launch> {
  const { user, device = createTestDevice(), mapCondition = 'available' } = options;
  // Real responses and socket events update the app at any moment, so `act` cannot wrap them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const container = createContainer(
    {
      ...device.launchApp(),
      DatePicker: FakeDatePicker,
      MapView: applyMapCondition(FakeMapView, mapCondition, device.connectivity),
      PdfView: FakePdfView,
    },
    { apiUrl: server.url },
  );
  if (user) {
    await switchUser(container, user);
  }
  return { device, container };
}

// No native view measures the insets, so the app's own provider inherits these.
function createAppElement({ container }: Launch, testID?: string): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={SCREEN_METRICS} testID={testID}>
      <App container={container} />
    </SafeAreaProvider>
  );
}

/** Launches the real app, on stand-in adapters, against `server`. It stops when the test ends. */
export async function renderApp(
  server: ServerAddress,
  options: RenderOptions = {},
): Promise<RunningApp> {
  const launch = await launchApp(server, options);
  const { device } = launch;
  const { unmount } = render(createAppElement(launch));

  function stopApp(): void {
    device.killApp();
    unmount();
  }
  addCleanup(stopApp);

  return {
    ...launch,
    restartApp() {
      stopApp();
      return renderApp(server, { device, mapCondition: options.mapCondition });
    },
  };
}

/** For a test of a live event or a Retry button, which the launch's own sync would also satisfy. */
export async function renderSyncedApp(
  server: ServerAddress,
  options: RenderOptions & { user: TestUser },
): Promise<RunningApp> {
  const app = await renderApp(server, options);
  await waitForLaunchSync(app.container);
  return app;
}

/** Runs two phones in one tree, because Testing Library sends events only to the latest tree. */
export async function renderTwoApps(
  server: ServerAddress,
  firstUser: TestUser,
  secondUser: TestUser,
): Promise<[AppQueries, AppQueries]> {
  const firstLaunch = await launchApp(server, { user: firstUser });
  const secondLaunch = await launchApp(server, { user: secondUser });
  render(
    <>
      {createAppElement(firstLaunch, 'first-app')}
      {createAppElement(secondLaunch, 'second-app')}
    </>,
  );
  return [within(screen.getByTestId('first-app')), within(screen.getByTestId('second-app'))];
}
