import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { renderSyncedApp } from '../../../../dev/testing/app/renderApp';
import { openProject, pressButton } from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';
import { submitTestUpdate } from '../../../../dev/testing/server/updateBuilders';

/** The first page holds 20 of the 21 updates. */
async function openLongTimeline() {
  const { server, officer, reviewer, project } = await startAppDivision();
  for (const physicalPct of range(1, 22)) {
    await submitTestUpdate(officer, project, { physicalPct });
  }
  await renderSyncedApp(server, { user: reviewer });
  await openProject(project.code, 'Progress');
  await screen.findByRole('button', { name: 'Show more' });
  return server;
}

async function failSecondPage() {
  const server = await openLongTimeline();
  await server.setFaults({ status: 503, pathPrefix: '/updates' });
  fireEvent(screen.getByText('21%'), 'endReached');
  return server;
}

test('Show more loads the second page of the timeline', async () => {
  await openLongTimeline();

  await pressButton('Show more');

  expect(await screen.findByText('1%')).toBeVisible();
});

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
