import { DAY_MS } from '@kosmark/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { renderSyncedApp } from '../../../../dev/testing/app/renderApp';
import { pressButton, pressRadio, pressTab } from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';
import { createTestProject } from '../../../../dev/testing/server/projectBuilders';
import { submitTestUpdate } from '../../../../dev/testing/server/updateBuilders';

function getPastTimestamp(dayCount: number) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

/** By capture time: 10% (flagged), 20% (another project), 30% (another officer, flagged). */
async function openQueueWithThreeUpdates() {
  const { server, admin, reviewer, officer, project } = await startAppDivision();
  const otherOfficer = await server.createUser('field', { name: 'Vikram Shinde' });
  const otherProject = await createTestProject(admin, {
    code: 'BR/2025/003',
    assignedOfficerIds: [officer.id, otherOfficer.id],
  });
  await submitTestUpdate(otherOfficer, otherProject, { physicalPct: 30, isMockLocation: true });
  await submitTestUpdate(officer, project, {
    physicalPct: 10,
    isMockLocation: true,
    capturedAt: getPastTimestamp(2),
  });
  await submitTestUpdate(officer, otherProject, {
    physicalPct: 20,
    capturedAt: getPastTimestamp(1),
  });
  await renderSyncedApp(server, { user: reviewer });
  await pressTab('Review, 3 waiting');
}

function waitForPercentages(expectedPercentages: number[]) {
  return waitFor(() =>
    expect(screen.getAllByLabelText(/^From 0%/).map(view => view.props['aria-label'])).toEqual(
      expectedPercentages.map(pct => `From 0% to ${pct}%`),
    ),
  );
}

async function selectFilterOption(filterLabel: string, optionName: string | RegExp) {
  await pressButton(filterLabel);
  await pressRadio(optionName);
}

describe('ReviewQueueScreen', () => {
  test('lists the oldest capture first', async () => {
    await openQueueWithThreeUpdates();

    await waitForPercentages([10, 20, 30]);
  });

  test('with the Flagged filter, lists only flagged updates', async () => {
    await openQueueWithThreeUpdates();

    await pressButton('Flagged');

    await waitForPercentages([10, 30]);
  });

  test("with an officer filter, lists only that officer's updates", async () => {
    await openQueueWithThreeUpdates();

    await selectFilterOption('Officer', 'Anil Patil');

    await waitForPercentages([10, 20]);
  });

  test("with a project filter, lists only that project's updates", async () => {
    await openQueueWithThreeUpdates();

    await selectFilterOption('Project', /^BR\/2025\/003/);

    await waitForPercentages([20, 30]);
  });

  test('without matches, Clear filters restores the queue', async () => {
    await openQueueWithThreeUpdates();
    await selectFilterOption('Officer', 'Vikram Shinde');
    await selectFilterOption('Project', /^RD\/2026\/014/);

    await pressButton('Clear filters');

    await waitForPercentages([10, 20, 30]);
  });

  test('an opened update shows its position in the queue', async () => {
    await openQueueWithThreeUpdates();

    await pressButton('From 0% to 20%');

    expect(await screen.findByText('2 of 3')).toBeVisible();
  });

  test('after a decision, opens the next update that matches the filter', async () => {
    await openQueueWithThreeUpdates();
    await pressButton('Flagged');
    await waitForPercentages([10, 30]);
    await pressButton('From 0% to 10%');

    await pressButton('Approve');

    expect(await screen.findByText('1 of 1')).toBeVisible();
    expect(screen.getByLabelText('From 0% to 30%')).toBeVisible();
  });

  test('a new update arrives without a refresh', async () => {
    const { server, reviewer, officer, project } = await startAppDivision();
    await renderSyncedApp(server, { user: reviewer });
    await pressTab('Review');
    await screen.findByText('Nothing to review');

    await submitTestUpdate(officer, project, { physicalPct: 40 });

    await waitForPercentages([40]);
  });

  test('after a failed request, Retry loads the queue', async () => {
    const { server, reviewer } = await startAppDivision();
    await server.setFaults({ status: 503, pathPrefix: '/updates' });
    await renderSyncedApp(server, { user: reviewer });
    await pressTab('Review');
    await screen.findByText('Could not load the review queue');
    await server.setFaults({});

    await pressButton('Retry');

    expect(await screen.findByText('Nothing to review')).toBeVisible();
  });
});
