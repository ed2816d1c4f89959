import { screen } from '@testing-library/react-native';
import { fillNewProject } from '../../../../dev/testing/app/fillNewProject';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import {
  enterText,
  openProject,
  pressButton,
  pressRadio,
  pressSiteMap,
  selectDate,
} from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';
import { createTestHindrance } from '../../../../dev/testing/server/hindranceBuilders';
import { buildRegisterCsv, sendImport } from '../../../../dev/testing/server/importBuilders';
import { listItems } from '../../../../dev/testing/server/recordReaders';

async function startAdminApp() {
  const division = await startAppDivision();
  const { device } = await renderApp(division.server, { user: division.admin });
  await screen.findByText('RD/2026/014');

  async function saveProject() {
    await pressButton('Save project');
    await screen.findByText('Project saved');
    const [savedProject] = await listItems(division.admin, '/projects');
    return savedProject;
  }

  return { ...division, device, saveProject };
}

async function openEditor() {
  await openProject('RD/2026/014');
  await pressButton('Edit project');
}

describe('the editor of a new project', () => {
  test('requires a location', async () => {
    await startAdminApp();
    await fillNewProject('RD/2027/001');

    await pressButton('Save project');

    expect(await screen.findByText(/^Drop a pin, use your location/)).toBeVisible();
  });

  test('fills the coordinates from the device location', async () => {
    const { device } = await startAdminApp();
    device.locationProvider.setPosition({ lat: 17.5, lng: 74.25 });
    await pressButton('New project');

    await pressButton('Use my location');

    expect(await screen.findByDisplayValue('17.5, 74.25')).toBeVisible();
  });

  test('links to the settings when location is denied', async () => {
    const { device } = await startAdminApp();
    device.permissions.setStatus('location', 'blocked');
    await pressButton('New project');

    await pressButton('Use my location');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();
  });

  test('suggests the scheme of an existing project', async () => {
    await startAdminApp();
    await pressButton('New project');
    await enterText('Scheme', 'state');

    await pressButton('State Road Fund');

    expect(await screen.findByDisplayValue('State Road Fund')).toBeVisible();
  });

  test('reports a duplicate code at its field', async () => {
    await startAdminApp();
    await fillNewProject('rd/2026/014');
    await enterText('Latitude, longitude', '17.9, 73.9');

    await pressButton('Save project');

    expect(await screen.findByText('Another project already has this code.')).toBeVisible();
  });

  test('stores the template milestones of the work type', async () => {
    const { saveProject } = await startAdminApp();
    await fillNewProject('RD/2027/001');
    await enterText('Latitude, longitude', '17.9, 73.9');

    await pressButton('Start from the template');

    expect((await saveProject()).milestones[1]).toEqual({
      name: 'Granular sub-base',
      date: '2027-02-15',
      cumulativePct: 35,
    });
  });

  test('stores the drawn alignment without an undone point', async () => {
    const { saveProject } = await startAdminApp();
    await fillNewProject('RD/2027/001');
    await pressButton(/^Alignment:/);
    await pressSiteMap({ lat: 17.9, lng: 73.9 });
    await pressSiteMap({ lat: 17.91, lng: 73.9 });
    await pressSiteMap({ lat: 18.5, lng: 74.5 });

    await pressButton('Undo');
    await pressButton('Done');

    expect((await saveProject()).alignmentPoints).toEqual([
      { lat: 17.9, lng: 73.9 },
      { lat: 17.91, lng: 73.9 },
    ]);
  });
});

describe('the editor of an existing project', () => {
  test('saves an imported project whose location is not set', async () => {
    const { admin, saveProject } = await startAdminApp();
    await sendImport(admin, buildRegisterCsv(1, 'IM'));
    await openProject('IM/1');
    await pressButton('Edit project');

    await enterText('Name of work', 'Renamed work');

    expect(await saveProject()).toMatchObject({ name: 'Renamed work', lat: null });
  });

  test('refuses a changed cost until it is classified', async () => {
    await startAdminApp();
    await openEditor();
    await enterText('Sanctioned cost', '12000000');

    await pressButton('Save project');

    expect(await screen.findByText('Choose one of these.')).toBeVisible();
  });

  test('stores a corrected cost without a revision', async () => {
    const { saveProject } = await startAdminApp();
    await openEditor();
    await enterText('Sanctioned cost', '12000000');

    await pressRadio(/^Correction/);

    expect(await saveProject()).toMatchObject({ sanctionedCost: '12000000.00', revisions: [] });
  });

  test('stores a time extension with the original date', async () => {
    const { saveProject } = await startAdminApp();
    await openEditor();
    await selectDate('Target date', '2027-08-31');

    await pressRadio(/^Time extension/);
    await enterText('Order number', 'EE/41');
    await enterText('Reason', 'Monsoon');

    expect((await saveProject()).revisions).toMatchObject([
      { orderNo: 'EE/41', previousValue: '2027-04-30', newValue: '2027-08-31' },
    ]);
  });

  test('ignores an unfinished order after the cost is restored', async () => {
    const { saveProject } = await startAdminApp();
    await openEditor();
    await enterText('Sanctioned cost', '12000000');
    await pressRadio(/^Revised sanction/);

    await enterText('Sanctioned cost', '10000000');

    expect((await saveProject()).revisions).toEqual([]);
  });

  test('shows the days lost beside a time extension', async () => {
    const { officer, project } = await startAdminApp();
    await createTestHindrance(officer, project, {
      startDate: '2026-08-01',
      clearedDate: '2026-08-21',
    });
    await openEditor();
    await selectDate('Target date', '2027-08-31');

    await pressRadio(/^Time extension/);

    expect(await screen.findByText('The hindrance register shows 20 days lost.')).toBeVisible();
  });
});
