import { forEachAsync, range } from 'es-toolkit';
import { expect, test } from '../../dev/testing/browser/fixtures';
import { openProject, waitForText } from '../../dev/testing/browser/pageActions';
import { buildRegisterCsv, sendImport } from '../../dev/testing/server/importBuilders';
import { createTestProject } from '../../dev/testing/server/projectBuilders';
import { requireSuccess } from '../../dev/testing/server/TestClient';
import { submitTestUpdate } from '../../dev/testing/server/updateBuilders';

test('a list of 5,000 projects mounts fewer than 20 cards', async ({ openPhone, server }) => {
  const admin = await server.createUser('admin');
  await requireSuccess(sendImport(admin, buildRegisterCsv(5000, 'RD')));

  const { page } = await openPhone({ user: admin });
  await waitForText(page, /^5,?000 /);
  await waitForText(page, /^RD\/\d+/);

  expect(await page.getByText(/^RD\/\d+/).count()).toBeLessThan(20);
});

test('a timeline of 100 updates mounts fewer than 20 rows', async ({ openPhone, server }) => {
  const remarks = 'Shoulders rolled and levelled.';
  const admin = await server.createUser('admin');
  const officer = await server.createUser('field');
  const project = await createTestProject(admin, { assignedOfficerIds: [officer.id] });
  await forEachAsync(range(100), () => submitTestUpdate(officer, project, { remarks }));

  const { page } = await openPhone({ user: admin });
  await openProject(page, project.code, 'Progress');
  await waitForText(page, remarks);

  expect(await page.getByText(remarks).count()).toBeLessThan(20);
});

test('a timeline does not repeat the request for a page that failed', async ({
  openPhone,
  server,
}) => {
  const admin = await server.createUser('admin');
  const officer = await server.createUser('field');
  const project = await createTestProject(admin, { assignedOfficerIds: [officer.id] });
  await forEachAsync(range(21), () => submitTestUpdate(officer, project));
  const { page } = await openPhone({ user: admin });
  let requestCount = 0;
  await page.route('**/updates?*cursor=*', route => {
    requestCount += 1;
    return route.fulfill({ status: 503 });
  });
  await openProject(page, project.code, 'Progress');
  await waitForText(page, 'Sub-base laid');

  await page.mouse.wheel(0, 10_000);
  // A request loop shows only as time passes.
  await page.waitForTimeout(2_000);

  expect(requestCount).toBe(1);
});
