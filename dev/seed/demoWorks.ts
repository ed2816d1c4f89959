import { projectStatusSchema, RUPEES_PER_LAKH, type Amount, type WorkType } from '@kosmark/domain';
import { parse as parseCsv } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { FIELD_OFFICERS, type DemoUser } from './demoUsers';
import { createSeedId } from './SeedClient';

const WORK_TYPE_BY_CODE_PREFIX: Record<string, WorkType> = {
  RD: 'road',
  BR: 'bridge',
  BL: 'building',
  DR: 'drainage',
};

const officerSchema = z
  .enum(Object.keys(FIELD_OFFICERS) as (keyof typeof FIELD_OFFICERS)[])
  .transform((key): DemoUser => FIELD_OFFICERS[key]);

const workSchema = z
  .object({
    code: z.string(),
    name: z.string(),
    scheme: z.string(),
    contractor: z.string(),
    costLakh: z.coerce.number(),
    lat: z.coerce.number(),
    lng: z.coerce.number(),
    /** The first officer makes the site visits. */
    officers: z.preprocess(
      keys => String(keys).split(' '),
      z.tuple([officerSchema], officerSchema),
    ),
    startDaysAgo: z.coerce.number(),
    durationDays: z.coerce.number(),
    /** The remaining columns describe the state that the work's history leads to. */
    status: projectStatusSchema,
    physicalPct: z.coerce.number(),
    spentPct: z.coerce.number(),
    lastUpdateDaysAgo: z.coerce.number(),
  })
  .transform(row => ({
    ...row,
    id: createSeedId(row.code),
    workType: WORK_TYPE_BY_CODE_PREFIX[row.code.slice(0, 2)] ?? 'other',
  }));

export type DemoWork = z.infer<typeof workSchema>;

export const DEMO_WORKS = z
  .array(workSchema)
  .parse(parseCsv(readFileSync(path.join(__dirname, 'works.csv')), { columns: true }));

export function getDemoWork(code: string): DemoWork {
  const work = DEMO_WORKS.find(candidate => candidate.code === code);
  if (!work) {
    throw new Error(`works.csv has no row with code "${code}"`);
  }
  return work;
}

/** Returns `pct` percent of the work's original cost, in whole rupees. */
export function calculateCostShare(work: DemoWork, pct: number): Amount {
  return String(Math.round((work.costLakh * RUPEES_PER_LAKH * pct) / 100));
}
