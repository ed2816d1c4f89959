import { DAY_MS, MINUTE_MS } from '@kosmark/domain';
import fc from 'fast-check';

const NETWORK_FAULTS = [
  'droppedRequest',
  'droppedResponse',
  'proxy503',
  'proxy403',
  'htmlPage',
  'stall',
  'truncatedUpload',
] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

const PARAMETERLESS_STEP_TYPES = [
  'toggleConnectivity',
  'enterForeground',
  'reopenSocket',
  'restartApp',
  'switchUser',
  'expireAccessToken',
  'expireSession',
  'toggleAssignment',
  'retryRejected',
  'resendRejected',
] as const;

export type Step =
  | { type: (typeof PARAMETERLESS_STEP_TYPES)[number] }
  | { type: 'saveUpdate'; hasDocument: boolean }
  /** Answers `successCount` requests, then applies `fault` to the next one. */
  | { type: 'answerRequests'; successCount: number; fault: NetworkFault | null }
  | { type: 'advanceTime'; durationMs: number }
  | { type: 'jumpClock'; time: number }
  | { type: 'failWrites'; target: 'outboxStorage' | 'fileSystem'; writeCount: number }
  | { type: 'failReads'; readCount: number }
  | { type: 'crashAfterWrites'; writeCount: number };

function createStepArbitrary<Type extends Step['type'], Fields>(
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
): fc.Arbitrary<{ type: Type } & Fields> {
  return fc.record<Fields>(fields).map(values => ({ type, ...values }));
}

const saveStepArbitrary = createStepArbitrary('saveUpdate', { hasDocument: fc.boolean() });

const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  { weight: 2, arbitrary: saveStepArbitrary },
  {
    weight: 12,
    arbitrary: createStepArbitrary('answerRequests', {
      successCount: fc.nat(3),
      fault: fc.option<NetworkFault, null>(fc.constantFrom(...NETWORK_FAULTS)),
    }),
  },
  { weight: 12, arbitrary: fc.record({ type: fc.constantFrom(...PARAMETERLESS_STEP_TYPES) }) },
  {
    weight: 4,
    arbitrary: createStepArbitrary('advanceTime', {
      durationMs: fc.constantFrom(30_000, 2 * MINUTE_MS, 10 * MINUTE_MS, 3 * DAY_MS),
    }),
  },
  createStepArbitrary('jumpClock', {
    time: fc.constantFrom(0, Date.UTC(2020, 0), Date.UTC(2099, 0)),
  }),
  createStepArbitrary('failWrites', {
    target: fc.constantFrom('outboxStorage', 'fileSystem'),
    writeCount: fc.integer({ min: 1, max: 4 }),
  }),
  createStepArbitrary('failReads', { readCount: fc.integer({ min: 1, max: 2 }) }),
  {
    weight: 2,
    arbitrary: createStepArbitrary('crashAfterWrites', {
      writeCount: fc.integer({ min: 1, max: 8 }),
    }),
  },
);

/** Every schedule starts with a save, so that none passes vacuously. */
export const scheduleArbitrary: fc.Arbitrary<Step[]> = fc
  .tuple(saveStepArbitrary, fc.array(stepArbitrary, { maxLength: 30, size: 'max' }))
  .map(([firstStep, laterSteps]) => [firstStep, ...laterSteps]);
