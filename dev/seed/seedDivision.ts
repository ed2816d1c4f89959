import type { ServerOptions } from '../../server/src/createServer';
import { DEMO_WORKS } from './demoWorks';
import { scheduleBills } from './scheduleBills';
import { scheduleDelays } from './scheduleDelays';
import { scheduleReviewCases } from './scheduleReviewCases';
import { scheduleUsers } from './scheduleUsers';
import { scheduleWork } from './scheduleWork';
import { SeedClient } from './SeedClient';
import { Timeline } from './Timeline';

/** Fills an empty division through the API's own routes, with dates relative to today. */
export async function seedDivision(
  serverOptions: ServerOptions,
  { shouldCreateWorks }: { shouldCreateWorks: boolean },
): Promise<void> {
  const timeline = new Timeline();
  scheduleUsers(timeline);
  if (shouldCreateWorks) {
    for (const work of DEMO_WORKS) {
      scheduleWork(timeline, work);
      scheduleBills(timeline, work);
    }
    scheduleDelays(timeline);
    scheduleReviewCases(timeline);
  }
  const client = new SeedClient(serverOptions);
  await timeline.runActions(client).finally(() => client.closeServer());
}
