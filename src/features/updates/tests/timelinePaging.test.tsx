import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import { openProject, pressButton } from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';
import { submitTestUpdate } from '../../../../dev/testing/server/updateBuilders';

/** Opens a timeline of 21 updates, and reaches the end of its first page while the server fails. */
async function failSecondPage() {
  const { server, officer, reviewer, project } = await startAppDivision();
  for (const physicalPct of range(1, 22)) {
    await submitTestUpdate(officer, project, { physicalPct });
  }
  await renderApp(server, { user: reviewer });
  await openProject(project.code, 'Progress');
  const newestUpdate = await screen.findByText('21%');
  await server.setFaults({ status: 503, pathPrefix: '/updates' });
  fireEvent(newestUpdate, 'endReached');
  return server;
}

describe('when the second page of the timeline fails to load', () => {
  test('the end of the list says so', async () => {
    await failSecondPage();

    expect(await screen.findByText('Could not load the rest of the updates.')).toBeVisible();
  });

  test('Retry loads the page', async () => {
    const server = await failSecondPage();
    await screen.findByText('Could not load the rest of the updates.');
    await server.setFaults({});

    await pressButton('Retry');

    expect(await screen.findByText('1%')).toBeVisible();
  });
});
