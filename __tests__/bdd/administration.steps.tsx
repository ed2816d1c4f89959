import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { fillNewProject } from '../../dev/testing/app/fillNewProject';
import { renderApp } from '../../dev/testing/app/renderApp';
import {
  enterText,
  openProject,
  pressButton,
  pressCheckbox,
  pressSiteMap,
  pressTab,
  selectOption,
  submitSignIn,
} from '../../dev/testing/app/screenActions';
import { startAppDivision, type AppDivision } from '../../dev/testing/app/startAppDivision';
import { editTestProject } from '../../dev/testing/server/projectBuilders';
import { createApprovedUpdate } from '../../dev/testing/server/updateBuilders';

defineFeature(loadFeature('__tests__/bdd/administration.feature'), test => {
  let division: AppDivision;

  async function signInAdmin() {
    division = await startAppDivision('postgres');
    await renderApp(division.server, { user: division.admin });
  }

  test('2. Admin creates a field officer', ({ given, when, then }) => {
    let issuedPassword: string;

    given('an admin is signed in', signInAdmin);

    when('the admin creates a field user', async () => {
      await pressButton('Profile');
      await pressButton(/^Users/);
      await pressButton('Add user');
      await enterText('Name', 'Sneha Jadhav');
      await enterText('Official email', 'new.officer@test.example');
      await selectOption('Role', /^Field officer/);
      await pressButton('Save user');
      issuedPassword = (await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).props.children;
    });

    then('that user can sign in', async () => {
      await renderApp(division.server);
      await submitSignIn('new.officer@test.example', issuedPassword);
      expect(await screen.findByText('No projects assigned to you')).toBeVisible();
    });
  });

  test('3. Project created and assigned', ({ given, when, then, and }) => {
    given('an admin is signed in', signInAdmin);

    when(
      /^the admin creates a project with cost (.+) and assigns the field officer$/,
      async cost => {
        await fillNewProject('RD/2027/001', cost);
        await pressButton('Drop a pin');
        await pressSiteMap({ lat: 17.8, lng: 74 });
        await pressButton('Done');
        await pressButton(/^Assigned officers:/);
        await pressCheckbox(/Anil Patil/);
        await pressButton('Done');
        await pressButton('Save project');
        await screen.findByText('₹1,00,00,000');
      },
    );

    then("the project appears in the field officer's list", async () => {
      await renderApp(division.server, { user: division.officer });
      expect(await screen.findByText('RD/2027/001')).toBeVisible();
    });

    and("the project appears on the field officer's map", async () => {
      await pressTab('Map');
      expect(await screen.findByRole('button', { name: 'RD/2027/001, Not started' })).toBeVisible();
    });
  });

  test('11. Closed project', ({ given, when, then, and }) => {
    given('an admin is signed in', signInAdmin);

    and('a project that is assigned to a user of each writing role is completed', async () => {
      const { admin, reviewer, officer, project } = division;
      await editTestProject(admin, project, {
        assignedOfficerIds: [admin.id, reviewer.id, officer.id],
      });
      await createApprovedUpdate(officer, reviewer, project, { physicalPct: 100 });
      await screen.findByText('Completed');
      await openProject(project.code);
      await screen.findByRole('button', { name: 'Add update' });
    });

    when('the admin closes the project', async () => {
      await pressButton('Project actions');
      await pressButton(/^Close project/);
      await screen.findByText('Close RD/2026/014?');
      await pressButton('Close project');
      await screen.findByText('Project closed');
    });

    then('"Add update" is hidden for every user', async () => {
      const { server, admin, reviewer, officer, project } = division;
      for (const user of [admin, reviewer, officer, await server.createUser('viewer')]) {
        await renderApp(server, { user });
        await openProject(project.code, 'Progress');
        expect(screen.queryByRole('button', { name: 'Add update' })).toBeNull();
      }
    });
  });
});
