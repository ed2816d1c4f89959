import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { createRecordingDevice } from '../../../../dev/testing/app/createRecordingDevice';
import { renderApp, renderSyncedApp } from '../../../../dev/testing/app/renderApp';
import { openProject, pressButton } from '../../../../dev/testing/app/screenActions';
import { startAppDivision, type AppDivision } from '../../../../dev/testing/app/startAppDivision';
import { buildRegisterCsv, sendImport } from '../../../../dev/testing/server/importBuilders';
import { editTestProject } from '../../../../dev/testing/server/projectBuilders';
import {
  approveTestUpdate,
  createApprovedUpdate,
  returnTestUpdate,
  submitTestUpdate,
} from '../../../../dev/testing/server/updateBuilders';

let division: AppDivision;

beforeEach(async () => {
  division = await startAppDivision();
});

async function openProgressTab(user = division.officer) {
  const { device, requests } = createRecordingDevice();
  await renderSyncedApp(division.server, { user, device });
  await openProject('RD/2026/014', 'Progress');
  return { device, requests };
}

async function createReturnedUpdate() {
  const { officer, reviewer, project } = division;
  await returnTestUpdate(reviewer, await submitTestUpdate(officer, project), 'Wrong chainage.');
}

describe('Progress tab', () => {
  test('without updates, shows the empty state', async () => {
    await openProgressTab();

    expect(await screen.findByText('No updates yet')).toBeVisible();
  });

  test('an approved update shows its increase over the previous approval', async () => {
    const { officer, reviewer, project } = division;
    await createApprovedUpdate(officer, reviewer, project, { physicalPct: 26 });
    await createApprovedUpdate(officer, reviewer, project, { physicalPct: 40 });

    await openProgressTab();

    expect(await screen.findByText('+14')).toBeVisible();
  });

  test('an imported percentage is labelled as opening progress', async () => {
    await sendImport(division.admin, buildRegisterCsv(1, 'OLD'));
    await renderApp(division.server, { user: division.reviewer });

    await openProject('OLD/1', 'Progress');

    expect(await screen.findByText('Opening progress · imported by Sanjay Deshmukh')).toBeVisible();
  });

  test('an approval appears without a refresh', async () => {
    const update = await submitTestUpdate(division.officer, division.project);
    await openProgressTab();
    await screen.findByText('Submitted');

    await approveTestUpdate(division.reviewer, update);

    expect(await screen.findByText('Approved')).toBeVisible();
  });

  test('a returned update shows its reviewer and reason', async () => {
    await createReturnedUpdate();

    await openProgressTab();

    expect(await screen.findByText('Meera Kulkarni: Wrong chainage.')).toBeVisible();
  });

  test('a returned update offers no correction to another user', async () => {
    await createReturnedUpdate();

    await openProgressTab(division.admin);

    await screen.findByText('Returned');
    expect(screen.queryByRole('button', { name: 'Correct and resend' })).toBeNull();
  });

  test('an update saved offline is listed as queued', async () => {
    await createReturnedUpdate();
    const { device } = await openProgressTab();
    await pressButton('Correct and resend');
    device.connectivity.setOnline(false);

    await pressButton('Save update');

    expect(await screen.findByRole('button', { name: /Queued/ })).toHaveTextContent(/^40%/);
  });

  test('at the end of the first page, loads older updates', async () => {
    for (const physicalPct of range(1, 22)) {
      await submitTestUpdate(division.officer, division.project, { physicalPct });
    }
    await openProgressTab(division.reviewer);

    fireEvent(await screen.findByText('21%'), 'endReached');

    expect(await screen.findByText('1%')).toBeVisible();
  });

  test('downloads thumbnails and no originals', async () => {
    const { attachments } = await submitTestUpdate(division.officer, division.project);

    const { requests } = await openProgressTab(division.reviewer);

    await waitFor(() =>
      expect(requests.map(({ path }) => path).filter(path => /^\/attachments/.test(path))).toEqual([
        `/attachments/${attachments[0]?.remoteKey}?variant=thumbnail`,
      ]),
    );
  });

  test('for a reviewer, a submitted update opens the review screen', async () => {
    await submitTestUpdate(division.officer, division.project);
    await openProgressTab(division.reviewer);

    await pressButton(/^Open the 40% update/);

    expect(await screen.findByRole('button', { name: 'Approve' })).toBeVisible();
  });

  test('an open update is replaced when the officer is unassigned', async () => {
    const { admin, officer, project } = division;
    await submitTestUpdate(officer, project);
    await openProgressTab();
    await pressButton(/^Open the 40% update/);

    await editTestProject(admin, project, { assignedOfficerIds: [] });

    expect(await screen.findByText('This project is no longer available')).toBeVisible();
  });
});
