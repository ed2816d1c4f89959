import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import { pressButton } from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';

test('Retry in the sheet of officers loads a list that had failed', async () => {
  const { server, admin } = await startAppDivision();
  await server.setFaults({ status: 503, pathPrefix: '/users' });
  await renderApp(server, { user: admin });
  await pressButton('New project');
  await pressButton(/^Assigned officers:/);
  await screen.findByText('Could not load the users');
  await server.setFaults({});

  await pressButton('Retry');

  expect(await screen.findByRole('checkbox', { name: /Anil Patil/ })).toBeVisible();
});
