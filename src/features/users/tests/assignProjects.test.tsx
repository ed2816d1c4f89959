import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import { enterText, pressButton, pressCheckbox } from '../../../../dev/testing/app/screenActions';
import { startAppDivision, type AppDivision } from '../../../../dev/testing/app/startAppDivision';
import { createTestProject } from '../../../../dev/testing/server/projectBuilders';
import { listItems } from '../../../../dev/testing/server/recordReaders';
import { closeTestProject } from '../../../../dev/testing/server/updateBuilders';

let division: AppDivision;

// RD/2026/014 is Anil Patil's, and the two bridges have no officer.
beforeEach(async () => {
  division = await startAppDivision();
  await createTestProject(division.admin, { code: 'BR/2026/001', name: 'Bridge at Wai' });
  await createTestProject(division.admin, { code: 'BR/2026/002', name: 'Bridge at Medha' });
});

async function openAssignment(userName: string) {
  await renderApp(division.server, { user: division.admin });
  await pressButton('Profile');
  await pressButton(/^Users/);
  await pressButton(new RegExp(userName));
  await pressButton(/^Assign projects/);
  await screen.findByRole('checkbox', { name: /BR\/2026\/001/ });
}

async function searchProjects(text: string) {
  await enterText('Search by name or code', text);
}

async function listAssignedCodes(user) {
  const projects = await listItems(division.admin, '/projects');
  return projects
    .filter(project => project.assignedOfficerIds.includes(user.id))
    .map(project => project.code)
    .sort();
}

describe('Assign projects', () => {
  test('assigns the checked project', async () => {
    await openAssignment('Meera Kulkarni');
    await pressCheckbox(/BR\/2026\/002/);

    await pressButton('Assign 1 project');
    await screen.findByText('1 project assigned to Meera Kulkarni');

    expect(await listAssignedCodes(division.reviewer)).toEqual(['BR/2026/002']);
  });

  test('selects only the matches with Select all', async () => {
    await openAssignment('Meera Kulkarni');
    await searchProjects('bridge');
    await pressButton('Select all');

    await pressButton('Assign 2 projects');
    await screen.findByText('2 projects assigned to Meera Kulkarni');

    expect(await listAssignedCodes(division.reviewer)).toEqual(['BR/2026/001', 'BR/2026/002']);
  });

  test('keeps a selection through another search', async () => {
    await openAssignment('Meera Kulkarni');
    await pressCheckbox(/BR\/2026\/001/);

    await searchProjects('Medha');
    await pressCheckbox(/BR\/2026\/002/);

    expect(await screen.findByRole('button', { name: 'Assign 2 projects' })).toBeVisible();
  });

  test('omits the projects that the user has', async () => {
    await openAssignment('Anil Patil');

    expect(screen.queryByRole('checkbox', { name: /RD\/2026\/014/ })).toBeNull();
  });

  test('drops a selected project that is closed meanwhile', async () => {
    await openAssignment('Meera Kulkarni');
    await pressButton('Select all');
    await screen.findByRole('button', { name: 'Assign 3 projects' });

    await closeTestProject(division.officer, division.admin, division.project);

    expect(await screen.findByRole('button', { name: 'Assign 2 projects' })).toBeVisible();
  });

  test('narrows the list to projects without an officer', async () => {
    await openAssignment('Meera Kulkarni');

    await pressButton('Officer');
    await pressCheckbox('No officer');
    await pressButton('Done');

    expect(screen.queryByRole('checkbox', { name: /RD\/2026\/014/ })).toBeNull();
  });
});
