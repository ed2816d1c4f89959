import { screen } from '@testing-library/react-native';
import { renderSyncedApp } from '../../../../dev/testing/app/renderApp';
import { pressButton, pressTab } from '../../../../dev/testing/app/screenActions';
import { startAppDivision, type AppDivision } from '../../../../dev/testing/app/startAppDivision';
import { waitForProjectCodes } from '../../../../dev/testing/app/waitForProjectCodes';
import { createTestEntry } from '../../../../dev/testing/server/financeBuilders';
import { createTestHindrance } from '../../../../dev/testing/server/hindranceBuilders';
import {
  createTestProject,
  stallTestProject,
} from '../../../../dev/testing/server/projectBuilders';

let division: AppDivision;

beforeEach(async () => {
  division = await startAppDivision('memory', { targetDate: '2099-01-01' });
  const { admin, reviewer, project } = division;
  const bridge = await createTestProject(admin, {
    code: 'BR/2025/003',
    workType: 'bridge',
    scheme: 'NABARD RIDF',
    sanctionedCost: '30000000',
    startDate: '2025-01-01',
    targetDate: '2025-12-31',
  });
  await createTestEntry(reviewer, project, { amount: '3000000' });
  await createTestHindrance(reviewer, bridge, { cause: 'land' });
  await stallTestProject(admin, bridge, 'Land is not handed over.');
});

async function openSummary(user = division.reviewer) {
  const app = await renderSyncedApp(division.server, { user });
  await pressTab('Summary');
  return app;
}

test('the Summary of a reviewer sums the whole division', async () => {
  await openSummary();

  expect(await screen.findByRole('button', { name: /Spent of sanctioned/ })).toHaveTextContent(
    /7\.50%₹30 Lof ₹4 Cr/,
  );
});

test('the Summary of a field officer sums only assigned projects', async () => {
  await openSummary(division.officer);

  expect(await screen.findByText('of ₹1 Cr')).toBeVisible();
});

test('the Summary follows a financial entry made elsewhere', async () => {
  await openSummary();
  await screen.findByText('₹30 L');

  await createTestEntry(division.admin, division.project, { amount: '500000', refNo: 'RA-2' });

  expect(await screen.findByText('₹35 L')).toBeVisible();
});

test('the Summary after an offline restart shows the stored figures', async () => {
  const { device, restartApp } = await openSummary();
  await screen.findByText(/^2 projects · as of/);

  device.connectivity.setOnline(false);
  await restartApp();
  await pressTab('Summary');

  expect(await screen.findByText('of ₹4 Cr')).toBeVisible();
});

test.each([
  ['Stalled, 1 project', ['BR/2025/003']],
  ['Overdue, 1 project', ['BR/2025/003']],
  ['Land, 1 project', ['BR/2025/003']],
  [/State Road Fund/, ['RD/2026/014']],
  [/Spent of sanctioned/, ['BR/2025/003', 'RD/2026/014']],
])('the figure %s opens the list of %j', async (name, expectedCodes) => {
  await openSummary();

  await pressButton(name);

  await waitForProjectCodes(expectedCodes);
});

test('the officer breakdown opens the list of unassigned projects', async () => {
  await openSummary();

  await pressButton('Officer');
  await pressButton(/No officer assigned/);

  await waitForProjectCodes(['BR/2025/003']);
});

test('a figure of zero opens an empty state that names it', async () => {
  await openSummary();

  await pressButton('Over budget, 0 projects');

  expect(await screen.findByText('No project comes under “Over budget” at present.')).toBeVisible();
});

test('the Summary of an officer without projects shows the empty state', async () => {
  await openSummary(await division.server.createUser('field'));

  expect(await screen.findByText('No projects assigned to you')).toBeVisible();
});
