import {
  getCoordinates,
  type Coordinates,
  type Project,
  type SessionResponse,
} from '@kosmark/domain';
import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { pick, sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { DIVISION_OFFICE } from '../../adapters/FakeLocationProvider';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../seed/demoUsers';
import { PROXIED_API_URL, type PhoneSettings } from '../phoneSettings';
import { CheckboxField, SelectField } from './fields';

const PERMISSIONS = { Granted: 'granted', Approximate: 'approximate', Denied: 'blocked' } as const;
const OFFSETS_M = { None: 0, '100 m east': 100, '2 km east': 2_000 };

interface LocationSectionProps {
  settings: PhoneSettings;
  onChange: (changes: Partial<PhoneSettings>) => void;
}

async function fetchSitesByLabel(): Promise<Record<string, Coordinates | null>> {
  const api = axios.create({ baseURL: PROXIED_API_URL });
  const credentials = { email: DEMO_LOGINS.viewer.email, password: DEMO_PASSWORD };
  const { data: session } = await api.post<SessionResponse>('/auth/login', credentials);
  const { data: page } = await api.get<{ items: Project[] }>('/projects?limit=500', {
    headers: { authorization: `Bearer ${session.accessToken}` },
  });
  const locatedProjects = sortBy(page.items.filter(getCoordinates), ['code']);
  return Object.fromEntries(
    locatedProjects.map(project => [
      `${project.code} · ${project.name.slice(0, 60)}`,
      getCoordinates(project),
    ]),
  );
}

export function LocationSection({ settings, onChange }: LocationSectionProps): ReactElement {
  const { position } = settings;
  const { data: sitesByLabel } = useQuery({
    queryKey: ['sites'],
    queryFn: fetchSitesByLabel,
    retry: false,
  });

  return (
    <section>
      <h2>Location</h2>
      <SelectField<Coordinates | null>
        label="Position"
        valuesByLabel={{
          'Division office': DIVISION_OFFICE,
          'No GPS signal': null,
          ...sitesByLabel,
        }}
        value={position && pick(position, ['lat', 'lng'])}
        onChange={site => onChange({ position: site && { ...position, ...site } })}
      />
      <SelectField
        label="Offset"
        valuesByLabel={OFFSETS_M}
        value={settings.eastOffsetM}
        onChange={eastOffsetM => onChange({ eastOffsetM })}
      />
      <CheckboxField
        label="Mock location"
        value={position?.isMockLocation ?? false}
        onChange={isMockLocation =>
          onChange({ position: position && { ...position, isMockLocation } })
        }
      />
      <SelectField
        label="Location permission"
        valuesByLabel={PERMISSIONS}
        value={settings.locationPermission}
        onChange={locationPermission => onChange({ locationPermission })}
      />
    </section>
  );
}
