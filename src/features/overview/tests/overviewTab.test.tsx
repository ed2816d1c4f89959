import { addDays, getCalendarDate, type CreateProjectInput } from '@kosmark/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp, renderSyncedApp } from '../../../../dev/testing/app/renderApp';
import { openProject, pressButton } from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';
import { createTestEntry } from '../../../../dev/testing/server/financeBuilders';
import { createTestHindrance } from '../../../../dev/testing/server/hindranceBuilders';
import { editTestProject, stallTestProject } from '../../../../dev/testing/server/projectBuilders';
import { createApprovedUpdate } from '../../../../dev/testing/server/updateBuilders';

const TODAY = getCalendarDate(Date.now());
const ORDER = { orderNo: 'EE/412', orderDate: '2026-09-14', reason: 'Deeper foundations' };
const CHART = { name: /^Progress from/ };

async function openOverview(projectOverrides?: Partial<CreateProjectInput>) {
  const division = await startAppDivision('memory', projectOverrides);
  const { device } = await renderSyncedApp(division.server, { user: division.officer });
  await openProject(division.project.code);
  return { ...division, device };
}

describe('the progress card', () => {
  test('shows the planned percentage of today', async () => {
    await openOverview({ startDate: addDays(TODAY, -52), targetDate: addDays(TODAY, 48) });

    expect(await screen.findByLabelText('Planned 52%')).toBeVisible();
  });

  test('after a financial entry elsewhere, shows the new percentage', async () => {
    const { reviewer, project } = await openOverview();

    await createTestEntry(reviewer, project, { amount: '3000000' });

    expect(await screen.findByLabelText('Financial 30.00%')).toBeVisible();
  });

  test('offline, draws the chart of an assigned project that was never opened', async () => {
    const { server, officer, project } = await startAppDivision();
    const { device, restartApp } = await renderApp(server, { user: officer });
    await waitFor(async () =>
      expect(await device.cacheStorage.getKeys()).toContainEqual(
        expect.stringContaining('history'),
      ),
    );

    device.connectivity.setOnline(false);
    await restartApp();
    await openProject(project.code);

    expect(await screen.findByRole('img', CHART)).toBeVisible();
  });

  test('after a failed request, Retry draws the chart', async () => {
    const { server, reviewer, project } = await startAppDivision();
    await server.setFaults({ status: 503, pathPrefix: `/projects/${project.id}/progress-history` });
    await renderSyncedApp(server, { user: reviewer });
    await openProject(project.code);
    await screen.findByText('Could not load the chart.');

    await server.setFaults({});
    await pressButton('Retry loading the chart');

    expect(await screen.findByRole('img', CHART)).toBeVisible();
  });
});

describe('a revised sanction', () => {
  beforeEach(async () => {
    const { admin, project } = await openOverview();
    await editTestProject(admin, project, {
      sanctionedCost: '12500000',
      revisedSanction: ORDER,
    });
  });

  test('keeps the original cost in the facts', async () => {
    expect(await screen.findByText('Originally ₹1,00,00,000')).toBeVisible();
  });

  test('appears in the order history', async () => {
    expect(await screen.findByText('From ₹1,00,00,000 to ₹1,25,00,000')).toBeVisible();
  });
});

describe('the location row', () => {
  test('shows the radius and the distance from the device', async () => {
    const { device } = await openOverview({ lat: 17.9, lng: 74 });

    device.locationProvider.setPosition({ lat: 17.918, lng: 74 });

    expect(await screen.findByText('Site radius 300 m · 2.0 km from you')).toBeVisible();
  });

  test('opens the map with the project selected', async () => {
    await openOverview();

    await pressButton(/17\.9012, 73\.9481/);

    expect(await screen.findByRole('button', { name: 'Open RD/2026/014' })).toBeVisible();
  });
});

test('the Overview of a stalled project shows the remarks', async () => {
  const { admin, project } = await openOverview();

  await stallTestProject(admin, project, 'The quarry is closed.');

  expect(await screen.findByText('The quarry is closed.')).toBeVisible();
});

test('the Overview shows an open hindrance', async () => {
  const { officer, project } = await openOverview();

  await createTestHindrance(officer, project, { remarks: 'Two plots are not handed over.' });

  expect(await screen.findByText('Two plots are not handed over.')).toBeVisible();
});

test('the Overview labels each milestone by the approved progress and its date', async () => {
  const { officer, reviewer, project } = await openOverview({
    startDate: addDays(TODAY, -50),
    targetDate: addDays(TODAY, 50),
    milestones: [
      { name: 'Earthwork', date: addDays(TODAY, -20), cumulativePct: 40 },
      { name: 'Sub-base', date: addDays(TODAY, -1), cumulativePct: 60 },
      { name: 'Surfacing', date: addDays(TODAY, 30), cumulativePct: 90 },
    ],
  });

  await createApprovedUpdate(officer, reviewer, project, { physicalPct: 40 });
  await screen.findByLabelText('Physical 40%');

  const states = screen.getAllByText(/ · \d+% by /).map(text => text.props.children.split(' ')[0]);
  expect(states).toEqual(['Reached', 'Late', 'Upcoming']);
});
