import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { createTestEntry } from '../../../../../dev/testing/server/financeBuilders';
import { createProjectReport } from '../application/createProjectReport';

const createDivision = setUpTestDivisions('memory');

test('createProjectReport counts an entry that is added while it waits for a thread', async () => {
  const { server, admin, project } = await createDivision();
  const context = { ...server.context, actor: admin, now: new Date().toISOString() };
  let task;

  async function addEntryAndLoadTask(loadTask) {
    await createTestEntry(admin, project, { amount: '3000000' });
    task = await loadTask();
  }
  await createProjectReport(context, addEntryAndLoadTask, project.id);

  expect(task.project.spentAmount).toBe('3000000.00');
});
