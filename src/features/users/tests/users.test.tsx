import type { Project } from '@kosmark/domain';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import {
  enterText,
  pressButton,
  pressCheckbox,
  selectOption,
} from '../../../../dev/testing/app/screenActions';
import { startAppDivision, type AppDivision } from '../../../../dev/testing/app/startAppDivision';
import { requestSignIn } from '../../../../dev/testing/server/accountRequests';
import { createTestProject } from '../../../../dev/testing/server/projectBuilders';
import { readTestProject } from '../../../../dev/testing/server/recordReaders';

let division: AppDivision;

beforeEach(async () => {
  division = await startAppDivision();
  await renderApp(division.server, { user: division.admin });
  await pressButton('Profile');
  await pressButton(/^Users/);
  await screen.findByText('Anil Patil');
});

async function fetchOfficerNames(project: Project) {
  const { assignedOfficers } = await readTestProject(division.admin, project);
  return assignedOfficers.map(officer => officer.name);
}

describe('the user list', () => {
  test('hides users that do not match the search', async () => {
    await enterText('Search by name or email', 'meera');

    expect(await screen.findByText('Meera Kulkarni')).toBeVisible();
    expect(screen.queryByText('Anil Patil')).toBeNull();
  });

  test('hides users of other roles', async () => {
    await pressButton('Role');

    await pressCheckbox('Field officer');

    expect(await screen.findByText('Anil Patil')).toBeVisible();
    expect(screen.queryByText('Meera Kulkarni')).toBeNull();
  });
});

describe('the user form', () => {
  test('reports a duplicate email at its field', async () => {
    await pressButton('Add user');
    await enterText('Name', 'Second Anil');
    await enterText('Official email', division.officer.email.toUpperCase());

    await pressButton('Save user');

    expect(await screen.findByText('Another user already has this email.')).toBeVisible();
  });

  test('changes a role', async () => {
    await pressButton(/Anil Patil/);
    await pressButton(/^Edit details/);
    await selectOption('Role', /^Viewer/);

    await pressButton('Save user');
    await screen.findByText('User saved');

    expect(await screen.findByText('Viewer')).toBeVisible();
  });
});

describe('the user detail', () => {
  test('resets the password to the one that it shows', async () => {
    const { admin, officer } = division;
    await pressButton(/Anil Patil/);
    await pressButton(/^Reset password/);

    await pressButton('Set this password');

    const password = (await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).props.children;
    const response = await requestSignIn(admin.api, { email: officer.email, password });
    expect(response.status).toBe(200);
  });

  test('transfers the projects of an officer who is disabled', async () => {
    await pressButton(/Anil Patil/);
    await pressButton('Disable account');
    await pressButton('Disable and transfer 1 project');
    await selectOption('Transfer to', /Meera Kulkarni/);

    await pressButton('Transfer 1 project');
    await screen.findByText('1 project transferred');

    expect(await fetchOfficerNames(division.project)).toEqual(['Meera Kulkarni']);
  });

  test('leaves a deselected project with its officer', async () => {
    const { admin, officer } = division;
    const keptProject = await createTestProject(admin, {
      code: 'BR/7',
      assignedOfficerIds: [officer.id],
    });
    await pressButton(/Anil Patil/);
    await pressButton(/^Transfer projects/);
    await pressCheckbox(/BR\/7/);
    await selectOption('Transfer to', /Meera Kulkarni/);

    await pressButton('Transfer 1 project');
    await screen.findByText('1 project transferred');

    expect(await fetchOfficerNames(keptProject)).toEqual(['Anil Patil']);
  });

  test('enables a disabled account', async () => {
    await division.admin.api.patch(`/users/${division.officer.id}`, { active: false });
    await pressButton(/Anil Patil/);

    await pressButton('Enable account');

    expect(await screen.findByRole('button', { name: 'Disable account' })).toBeVisible();
  });

  test('explains why the last administrator cannot be disabled', async () => {
    await pressButton(/Sanjay Deshmukh/);
    await pressButton('Disable account');

    await pressButton('Disable');

    expect(
      await screen.findByText('The division needs at least one active administrator.'),
    ).toBeVisible();
  });
});
