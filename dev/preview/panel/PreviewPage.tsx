import { ROLE_LABELS } from '@kosmark/domain';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../seed/demoUsers';
import { DEVICE_NUMBER, loadPhoneSettings, type PhoneSettings } from '../phoneSettings';
import { FaultSection } from './FaultSection';
import { CheckboxField, SelectField } from './fields';
import { LocationSection } from './LocationSection';

const SCREEN_SIZES = {
  '390 × 844': { width: 390, height: 844 },
  '320 × 640': { width: 320, height: 640 },
};
const CAMERA_PERMISSIONS = { Granted: 'granted', Denied: 'blocked' } as const;
const MAP_CONDITIONS = {
  Available: 'available',
  'Tiles fail to load': 'tiles_failing',
  'No API key': 'key_missing',
} as const;

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [settings, setSettings] = useState(loadPhoneSettings);
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES['390 × 844']);
  const [colorScheme, setColorScheme] = useState('light');
  const [isPhoneLoaded, setIsPhoneLoaded] = useState(false);

  const getPhoneWindow = (): Window => frameRef.current?.contentWindow as Window;

  function restartApp(): void {
    setIsPhoneLoaded(false);
    getPhoneWindow().location.reload();
  }

  const signIn = useMutation({
    mutationFn: async (email: string) =>
      (await getPhoneWindow().phoneControls).signIn({ email, password: DEMO_PASSWORD }),
  });

  async function changeSettings(changes: Partial<PhoneSettings>): Promise<void> {
    setSettings({ ...settings, ...changes });
    (await getPhoneWindow().phoneControls).changeSettings(changes);
  }

  return (
    <main>
      {/* An iframe's `prefers-color-scheme` follows the `color-scheme` of its element. */}
      <iframe
        ref={frameRef}
        title="Phone"
        onLoad={() => setIsPhoneLoaded(true)}
        src={`phone.html?device=${DEVICE_NUMBER}`}
        style={{ ...screenSize, colorScheme }}
      />
      <fieldset disabled={!isPhoneLoaded}>
        <header>
          <h1>Kosmark · Phone {DEVICE_NUMBER}</h1>
          <a href={`?device=${DEVICE_NUMBER + 1}`} target="_blank">
            Open another phone
          </a>
        </header>
        <section>
          <h2>Sign in as</h2>
          <div className="button-grid">
            {Object.values(DEMO_LOGINS).map(({ role, email }) => (
              <button key={role} disabled={signIn.isPending} onClick={() => signIn.mutate(email)}>
                {ROLE_LABELS[role]}
              </button>
            ))}
          </div>
          {signIn.error && <p role="alert">{signIn.error.message}</p>}
        </section>
        <section>
          <h2>Phone</h2>
          <CheckboxField
            label="Offline"
            value={!settings.isOnline}
            onChange={isOffline => changeSettings({ isOnline: !isOffline })}
          />
          <SelectField
            label="System theme"
            valuesByLabel={{ Light: 'light', Dark: 'dark' }}
            value={colorScheme}
            onChange={setColorScheme}
          />
          <SelectField
            label="Screen"
            valuesByLabel={SCREEN_SIZES}
            value={screenSize}
            onChange={setScreenSize}
          />
          <SelectField
            label="Camera permission"
            valuesByLabel={CAMERA_PERMISSIONS}
            value={settings.cameraPermission}
            onChange={cameraPermission => changeSettings({ cameraPermission })}
          />
          <SelectField
            label="Google Maps"
            valuesByLabel={MAP_CONDITIONS}
            value={settings.mapCondition}
            onChange={mapCondition => changeSettings({ mapCondition }).then(restartApp)}
          />
          <button onClick={restartApp}>Restart app</button>
        </section>
        <LocationSection settings={settings} onChange={changeSettings} />
        <FaultSection />
      </fieldset>
    </main>
  );
}
