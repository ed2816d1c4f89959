import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/app/renderApp';
import { enterText, openProject, pressButton } from '../../../dev/testing/app/screenActions';
import { startAppDivision, type AppDivision } from '../../../dev/testing/app/startAppDivision';
import { closeTestProject, submitTestUpdate } from '../../../dev/testing/server/updateBuilders';

const CLOSED_MESSAGE = 'This project has been closed. An administrator can reopen it.';

let division: AppDivision;

beforeEach(async () => {
  division = await startAppDivision();
});

async function openEntryForm() {
  await renderApp(division.server, { user: division.reviewer });
  await openProject(division.project.code, 'Finance');
  await pressButton('Add financial entry');
  await enterText('Reference number', 'RA-07');
}

function closeProject() {
  return closeTestProject(division.officer, division.admin, division.project);
}

function demoteReviewer() {
  return division.admin.api.patch(`/users/${division.reviewer.id}`, { role: 'viewer' });
}

describe('when the role changes', () => {
  test('a toast names the new role', async () => {
    await renderApp(division.server, { user: division.reviewer });
    await screen.findByText(division.project.code);

    await demoteReviewer();

    expect(await screen.findByText('Your role has been changed to Viewer.')).toBeVisible();
  });

  test('an open financial entry form says that it cannot be saved', async () => {
    await openEntryForm();

    await demoteReviewer();

    expect(await screen.findByText('Your role no longer allows this change.')).toBeVisible();
  });
});

describe('when the project closes', () => {
  test('an open financial entry form disables Save', async () => {
    await openEntryForm();

    await closeProject();
    await screen.findByText(CLOSED_MESSAGE);

    expect(screen.getByRole('button', { name: 'Save entry' })).toBeDisabled();
  });

  test('an open financial entry form keeps its input', async () => {
    await openEntryForm();

    await closeProject();
    await screen.findByText(CLOSED_MESSAGE);

    expect(screen.getByLabelText('Reference number')).toHaveDisplayValue('RA-07');
  });

  test('an open hindrance form says so', async () => {
    await renderApp(division.server, { user: division.officer });
    await openProject(division.project.code);
    await pressButton(/Hindrance register/);
    await pressButton('Record hindrance');

    await closeProject();

    expect(await screen.findByText(CLOSED_MESSAGE)).toBeVisible();
  });

  test('a typed comment stays', async () => {
    await submitTestUpdate(division.officer, division.project);
    await renderApp(division.server, { user: division.officer });
    await openProject(division.project.code, 'Progress');
    await pressButton(/^Open the 40% update/);
    await enterText('Comment', 'The cube results are due on Friday.');

    await closeProject();
    await screen.findByText(CLOSED_MESSAGE);

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue(
      'The cube results are due on Friday.',
    );
  });

  test('an open project editor says so', async () => {
    await renderApp(division.server, { user: division.admin });
    await openProject(division.project.code);
    await pressButton('Edit project');

    await closeProject();

    expect(await screen.findByText(CLOSED_MESSAGE)).toBeVisible();
  });
});
