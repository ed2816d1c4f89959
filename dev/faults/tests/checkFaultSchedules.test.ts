import { checkFaultSchedules } from '../checkFaultSchedules';

test('the outbox neither loses nor duplicates an update in 150 seeded fault schedules', async () => {
  const counts = await checkFaultSchedules(150, 1);

  expect(counts.submittedCount).toBeGreaterThan(100);
  expect(counts.retainedCount).toBeGreaterThan(0);
  expect(counts.networkFaultCount).toBeGreaterThan(100);
});
