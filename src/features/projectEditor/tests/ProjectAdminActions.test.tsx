import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import { enterText, openProject, pressButton } from '../../../../dev/testing/app/screenActions';
import { startAppDivision, type AppDivision } from '../../../../dev/testing/app/startAppDivision';
import { readTestProject } from '../../../../dev/testing/server/recordReaders';
import {
  createApprovedUpdate,
  submitTestUpdate,
} from '../../../../dev/testing/server/updateBuilders';

let division: AppDivision;

beforeEach(async () => {
  division = await startAppDivision();
  await renderApp(division.server, { user: division.admin });
  await screen.findByText('RD/2026/014');
});

async function selectProjectAction(name: RegExp) {
  await openProject('RD/2026/014');
  await pressButton('Project actions');
  await pressButton(name);
}

describe('ProjectAdminActions', () => {
  test('refuses to stall without remarks', async () => {
    await selectProjectAction(/^Mark as stalled/);
    await screen.findByText('Stall RD/2026/014?');

    await pressButton('Mark as stalled');

    expect(await screen.findByText('This is required.')).toBeVisible();
  });

  test('stalls a project with remarks', async () => {
    const { admin, project } = division;
    await selectProjectAction(/^Mark as stalled/);
    await enterText('Remarks', 'Contractor has left the site.');

    await pressButton('Mark as stalled');
    await screen.findByText('Project marked as stalled');

    expect(await readTestProject(admin, project)).toMatchObject({
      status: 'stalled',
      stallRemarks: 'Contractor has left the site.',
    });
  });

  test('names the pending updates before closing', async () => {
    const { officer, reviewer, project } = division;
    await createApprovedUpdate(officer, reviewer, project, { physicalPct: 100 });
    await submitTestUpdate(officer, project, { physicalPct: 95 });
    await screen.findByText('Completed');

    await selectProjectAction(/^Close project/);

    expect(await screen.findByText(/95% by Anil Patil/)).toBeVisible();
  });
});
