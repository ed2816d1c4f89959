import { mergeWith } from 'es-toolkit';
import fc from 'fast-check';
import { scheduleArbitrary } from './schedule';
import { ScheduleRun, type RunCounts } from './ScheduleRun';
import { startSimulatedDivision } from './startSimulatedDivision';

/** An in-memory transaction copies every table, so the server slows down as it fills. */
const SCHEDULES_PER_SERVER = 50;

/** Rejects with the smallest schedule that violates an invariant. */
export async function checkFaultSchedules(scheduleCount: number, seed: number): Promise<RunCounts> {
  const totals = { submittedCount: 0, retainedCount: 0, networkFaultCount: 0, launchCount: 0 };
  let division = await startSimulatedDivision();
  let runCount = 0;

  const property = fc.asyncProperty(scheduleArbitrary, async steps => {
    runCount += 1;
    if (runCount % SCHEDULES_PER_SERVER === 0) {
      await division.server.stop();
      division = await startSimulatedDivision();
    }
    const run = new ScheduleRun(division, await division.createProject());
    mergeWith(
      totals,
      await run.runSchedule(steps),
      (total: number, count: number) => total + count,
    );
  });
  try {
    await fc.assert(property, { numRuns: scheduleCount, seed, includeErrorInReport: true });
    return totals;
  } finally {
    await division.server.stop();
  }
}
