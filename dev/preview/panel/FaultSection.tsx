import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactElement } from 'react';
import { FAULTS_PATH, faultsSchema, type Faults } from '../../server/faults';
import { PROXIED_API_URL } from '../phoneSettings';
import { SelectField } from './fields';

const FAULTS_URL = PROXIED_API_URL + FAULTS_PATH;
const DELAYS_MS = { None: 0, '1 second': 1_000, '5 seconds': 5_000, '90 seconds': 90_000 };
const FAILURE_RATES = { 'Every request': 1, 'Half of the requests': 0.5, 'One in ten': 0.1 };
const STATUSES = {
  None: null,
  '503 Service Unavailable': 503,
  '403 from a proxy': 403,
  '200 with an HTML page': 200,
} as const;

export function FaultSection(): ReactElement {
  const { data: faults = faultsSchema.parse({}), refetch } = useQuery({
    queryKey: [FAULTS_URL],
    queryFn: async () => faultsSchema.parse((await axios.get(FAULTS_URL)).data),
  });

  async function changeFaults(changes: Faults): Promise<void> {
    await axios.put(FAULTS_URL, { ...faults, ...changes });
    await refetch();
  }

  return (
    <section>
      <h2>Server faults, for all phones</h2>
      <SelectField
        label="Delay"
        valuesByLabel={DELAYS_MS}
        value={faults.delayMs}
        onChange={delayMs => changeFaults({ delayMs })}
      />
      <SelectField
        label="Failure"
        valuesByLabel={STATUSES}
        value={faults.status}
        onChange={status => changeFaults({ status })}
      />
      <SelectField
        label="Failure rate"
        valuesByLabel={FAILURE_RATES}
        value={faults.failureRate}
        onChange={failureRate => changeFaults({ failureRate })}
      />
    </section>
  );
}
