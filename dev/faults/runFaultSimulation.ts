import { range } from 'es-toolkit';
import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

/** Fixed rather than taken from the host, so that a seed gives the same schedules everywhere. */
const SHARD_COUNT = 4;

const optionsSchema = z.object({
  schedules: z.coerce.number().int().positive().default(10_000),
  seed: z.coerce
    .number()
    .int()
    .default(randomInt(2 ** 30)),
});

const { values } = parseArgs({
  options: { schedules: { type: 'string' }, seed: { type: 'string' } },
});
const { schedules: scheduleCount, seed } = optionsSchema.parse(values);
console.log(`Running ${scheduleCount} schedules in ${SHARD_COUNT} processes with --seed ${seed}`);

for (const shardIndex of range(SHARD_COUNT)) {
  const shardArguments = [Math.ceil(scheduleCount / SHARD_COUNT), seed + shardIndex].map(String);
  fork(path.join(__dirname, 'runShard.ts'), shardArguments).on('exit', exitCode => {
    if (exitCode !== 0) {
      process.exitCode = 1;
    }
  });
}
