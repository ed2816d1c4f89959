import { checkFaultSchedules } from '../checkFaultSchedules';

test('the outbox neither loses nor duplicates an update in 40 seeded fault schedules', async () => {
  const counts = await checkFaultSchedules(40, 1);

  expect(counts.submittedCount).toBeGreaterThan(20);
  expect(counts.retainedCount).toBeGreaterThan(0);
  expect(counts.networkFaultCount).toBeGreaterThan(20);
});
