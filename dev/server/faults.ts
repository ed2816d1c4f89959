import { z } from 'zod';

export const FAULTS_PATH = '/dev/faults';

/** Omitted fields take their defaults, so `{}` removes every fault. */
export const faultsSchema = z.strictObject({
  delayMs: z.int().min(0).max(120_000).default(0),
  /** The status of an HTML page that replaces the response, as from a proxy or captive portal. */
  status: z.literal([200, 403, 503]).nullable().default(null),
  /** The fraction of matching requests that receive `status`. */
  failureRate: z.number().min(0).max(1).default(1),
  method: z.string().nullable().default(null),
  pathPrefix: z.string().default('/'),
});

export type Faults = z.input<typeof faultsSchema>;
