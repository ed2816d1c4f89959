import type { ProgressUpdate } from '@kosmark/domain';
import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function';
import { NODE_TRANSPORT } from '../../../../dev/adapters/nodeTransport';
import { createTestDevice } from '../../../../dev/testing/app/createTestDevice';
import { renderApp, renderSyncedApp } from '../../../../dev/testing/app/renderApp';
import { openOldestUpdate } from '../../../../dev/testing/app/reviewActions';
import { enterText, pressButton } from '../../../../dev/testing/app/screenActions';
import { startAppDivision, type AppDivision } from '../../../../dev/testing/app/startAppDivision';
import { createTestProject } from '../../../../dev/testing/server/projectBuilders';
import {
  approveTestUpdate,
  closeTestProject,
  createApprovedUpdate,
  submitTestUpdate,
} from '../../../../dev/testing/server/updateBuilders';

let division: AppDivision;

beforeEach(async () => {
  division = await startAppDivision();
});

function submitUpdate(overrides?: Parameters<typeof submitTestUpdate>[2]) {
  return submitTestUpdate(division.officer, division.project, overrides);
}

function approveProgress(physicalPct: number) {
  return createApprovedUpdate(division.officer, division.admin, division.project, { physicalPct });
}

async function openReview() {
  const { device } = await renderSyncedApp(division.server, { user: division.reviewer });
  await openOldestUpdate();
  return device;
}

async function fetchUpdateState(update: ProgressUpdate) {
  return (await division.admin.api.get<ProgressUpdate>(`/updates/${update.id}`)).body.state;
}

describe('ReviewUpdateScreen evidence', () => {
  test('shows the last approved photo beside the new one', async () => {
    await approveProgress(40);
    await submitUpdate({ physicalPct: 46, photos: [{}, {}] });

    await openReview();

    expect(await screen.findByLabelText(/^Last approved photo, .+ · 40%/)).toBeVisible();
    expect(screen.getByText('Now · 1 of 2')).toBeVisible();
  });

  test('counts the photos by source', async () => {
    await submitUpdate({
      photos: [{ source: 'camera' }, { source: 'gallery' }, { source: 'gallery' }],
    });

    await openReview();

    expect(screen.getByText('1 taken with the camera · 2 from the gallery')).toBeVisible();
  });

  test('shows the capture and receipt times', async () => {
    await division.server.setTime('2026-12-19T09:40:00+05:30');
    division.officer = await division.server.signIn(division.officer);
    await submitUpdate({ capturedAt: '2026-12-19T09:32:00+05:30' });

    await openReview();

    expect(screen.getByText('Captured 19 Dec 2026, 09:32 · received 09:40')).toBeVisible();
  });

  test('lists the attached documents', async () => {
    await submitUpdate({ documents: [{ fileName: 'Density test report.pdf' }] });

    await openReview();

    expect(screen.getByRole('button', { name: /Density test report\.pdf/ })).toBeVisible();
  });

  test('with a position, shows the site map', async () => {
    await submitUpdate();

    await openReview();

    expect(screen.getByLabelText('Site map')).toBeVisible();
  });
});

describe('ReviewUpdateScreen decisions', () => {
  test('a lower percentage is approved after the override is confirmed', async () => {
    await approveProgress(40);
    const update = await submitUpdate({ physicalPct: 35 });
    await openReview();

    await pressButton('Approve');
    await pressButton('Override and approve');

    await screen.findByText('RD/2026/014 approved at 35%');
    expect(await fetchUpdateState(update)).toBe('approved');
  });

  test('a lower percentage stays submitted when the override is cancelled', async () => {
    await approveProgress(40);
    const update = await submitUpdate({ physicalPct: 35 });
    await openReview();

    await pressButton('Approve');
    await pressButton('Cancel');

    expect(await screen.findByText('Lower than approved')).toBeVisible();
    expect(await fetchUpdateState(update)).toBe('submitted');
  });

  test('the return reason is kept when its sheet closes', async () => {
    await submitUpdate();
    await openReview();
    await pressButton('Return');
    await enterText('Reason', 'Wrong chainage');

    await pressButton('Close');
    await pressButton('Return');

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Wrong chainage');
  });

  test('the return reason is kept when the comment composer opens', async () => {
    await submitUpdate();
    await openReview();
    await pressButton('Return');
    await enterText('Reason', 'Wrong chainage');
    await pressButton('Close');

    await pressButton('Add comment');
    await pressButton('Cancel comment');
    await pressButton('Return');

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Wrong chainage');
  });

  test("the reviewer's own update offers no decision", async () => {
    const { admin, reviewer } = division;
    const project = await createTestProject(admin, { assignedOfficerIds: [reviewer.id] });
    await submitTestUpdate(reviewer, project);

    await openReview();

    expect(screen.getByText('This is your own update')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(Approve|Return)$/ })).toBeNull();
  });

  test('an update of a closed project can only be returned', async () => {
    await submitUpdate();
    await closeTestProject(division.officer, division.admin, division.project);

    await openReview();

    expect(screen.getByRole('button', { name: 'Return' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  test("another reviewer's decision replaces the buttons without a refresh", async () => {
    const update = await submitUpdate();
    await openReview();

    await approveTestUpdate(division.admin, update);

    expect(await screen.findByText(/^Approved by Sanjay Deshmukh/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  test('without live events, a second decision shows the name of the first reviewer', async () => {
    const update = await submitUpdate();
    const openWebSocket = () => ({ addEventListener: noop, send: noop, close: noop });
    const device = createTestDevice({ transport: { ...NODE_TRANSPORT, openWebSocket } });
    await renderApp(division.server, { user: division.reviewer, device });
    await openOldestUpdate();
    await approveTestUpdate(division.admin, update);

    await pressButton('Approve');

    expect(await screen.findByText('Sanjay Deshmukh reviewed this update first.')).toBeVisible();
  });

  describe('after an approval fails with status 503', () => {
    beforeEach(async () => {
      await submitUpdate();
      await openReview();
      await division.server.setFaults({ status: 503, method: 'POST', pathPrefix: '/updates' });
      await pressButton('Approve');
    });

    test('shows the error', async () => {
      expect(await screen.findByRole('alert')).toHaveTextContent(/^The server/);
    });

    test('enables Approve again', async () => {
      await screen.findByRole('alert');

      expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
    });
  });

  test('offline, the decision is disabled with an explanation', async () => {
    await submitUpdate();
    const device = await openReview();

    device.connectivity.setOnline(false);

    expect(await screen.findByText('Connect to approve or return this update.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  test('after a comment is sent, the decision buttons return', async () => {
    await submitUpdate();
    await openReview();
    await pressButton('Add comment');
    await enterText('Comment', 'Which chainage is this?');

    await pressButton('Send comment');

    expect(await screen.findByText('Which chainage is this?')).toBeVisible();
    expect(await screen.findByRole('button', { name: 'Approve' })).toBeEnabled();
  });
});
