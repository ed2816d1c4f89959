import type { Credentials } from '@kosmark/domain';
import type { FakeDevice } from '../adapters/FakeDevice';
import type { PhoneSettings } from './phoneSettings';

/** What phone.html offers to the control panel and to the browser tests. */
export interface PhoneControls {
  device: FakeDevice;
  changeSettings(changes: Partial<PhoneSettings>): void;
  /** Signs the current user out first. */
  signIn(credentials: Credentials): Promise<void>;
}

export interface LaunchOptions {
  apiUrl?: string;
  settings?: Partial<PhoneSettings>;
}

declare global {
  interface Window {
    /** Resolves once the app has started. */
    phoneControls: Promise<PhoneControls>;
    /** Set by a browser test before the page loads. */
    launchOptions?: LaunchOptions;
  }
}
