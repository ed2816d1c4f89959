import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { checkFaultSchedules } from './checkFaultSchedules';

const optionsSchema = z.object({
  schedules: z.coerce.number().int().positive().default(10_000),
  seed: z.coerce
    .number()
    .int()
    .default(() => randomInt(2 ** 31)),
});

async function runFaultSimulation(): Promise<void> {
  const { values } = parseArgs({
    options: { schedules: { type: 'string' }, seed: { type: 'string' } },
  });
  const { schedules, seed } = optionsSchema.parse(values);
  console.log(`Running ${schedules} schedules with seed ${seed}`);
  const counts = await checkFaultSchedules(schedules, seed);
  console.log(`Every invariant held. Duration: ${Math.round(process.uptime())} s`);
  console.table(counts);
}

runFaultSimulation().catch((error: unknown) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error);
  process.exitCode = 1;
});
