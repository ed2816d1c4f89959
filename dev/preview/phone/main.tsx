import 'reflect-metadata';
import { formatTime, MINUTE_MS } from '@kosmark/domain';
import { createRoot } from 'react-dom/client';
import { App } from '../../../App';
import '../../../global.css';
import { createContainer } from '../../../src/app/bootstrap/createContainer';
import type { Clock } from '../../../src/shared/application/ports';
import { BrowserPdfView } from '../../adapters/browser/BrowserPdfView';
import { LeafletMapView } from '../../adapters/browser/map/LeafletMapView';
import { applyMapCondition } from '../../adapters/views/applyMapCondition';
import { FakeDatePicker } from '../../adapters/views/FakeDatePicker';
import { switchUser } from '../../testing/app/switchUser';
import type { LaunchOptions, PhoneControls } from '../PhoneControls';
import { loadPhoneSettings, PROXIED_API_URL, savePhoneSettings } from '../phoneSettings';
import { applyPhoneSettings, createBrowserDevice } from './createBrowserDevice';
import './phone.css';

function startStatusBarClock(clock: Clock): void {
  (document.getElementById('status-time') as HTMLElement).textContent = formatTime(clock.getTime());
  clock.startTimer(() => startStatusBarClock(clock), MINUTE_MS - (clock.getTime() % MINUTE_MS));
}

async function launchApp(options: LaunchOptions): Promise<PhoneControls> {
  const device = await createBrowserDevice();
  let settings = loadPhoneSettings(options.settings);
  applyPhoneSettings(device, settings);
  startStatusBarClock(device.clock);

  const container = createContainer(
    {
      ...device.launchApp(),
      DatePicker: FakeDatePicker,
      MapView: applyMapCondition(LeafletMapView, settings.mapCondition, device.connectivity),
      PdfView: BrowserPdfView,
    },
    { apiUrl: options.apiUrl ?? PROXIED_API_URL },
  );
  createRoot(document.getElementById('root') as HTMLElement).render(<App container={container} />);

  return {
    device,
    signIn: credentials => switchUser(container, credentials),
    changeSettings(changes) {
      settings = { ...settings, ...changes };
      savePhoneSettings(settings);
      applyPhoneSettings(device, settings);
    },
  };
}

window.phoneControls = launchApp(window.launchOptions ?? {});
