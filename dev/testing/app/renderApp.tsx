import { render } from '@testing-library/react-native';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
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
import type { AppServer } from './startAppServer';
import { switchUser } from './switchUser';

const SCREEN_METRICS: Metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 24, left: 0 },
};

interface RenderOptions {
  /** Signs in without the form. Omit it to start signed out, or in the session of `device`. */
  user?: TestUser;
  /** From `createTestDevice`, for a test that prepares the phone before the launch. */
  device?: FakeDevice;
  mapCondition?: MapCondition;
}

export interface RunningApp {
  device: FakeDevice;
  container: ReturnType<typeof createContainer>;
  /** This app's queries. `screen` refers to the app that was rendered last. */
  view: ReturnType<typeof render>;
  /** Kills the app and launches it again on the same device. */
  restartApp(): Promise<RunningApp>;
}

/** Launches the real app, on stand-in adapters, against `server`. It stops when the test ends. */
export async function renderApp(
  server: Pick<AppServer, 'url'>,
  options: RenderOptions = {},
): Promise<RunningApp> {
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
  // No native view measures the insets, so the app's own provider inherits these.
  const view = render(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <App container={container} />
    </SafeAreaProvider>,
  );

  function stopApp(): void {
    device.killApp();
    view.unmount();
  }
  addCleanup(stopApp);

  return {
    device,
    container,
    view,
    restartApp() {
      stopApp();
      return renderApp(server, { device, mapCondition });
    },
  };
}
