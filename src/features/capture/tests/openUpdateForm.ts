import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../../dev/adapters/FakeDevice';
import { createTestDevice } from '../../../../dev/testing/app/createTestDevice';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import { openProject, pressButton } from '../../../../dev/testing/app/screenActions';
import { startAppDivision, type AppDivision } from '../../../../dev/testing/app/startAppDivision';

/** The phone is 42 m from the pin. `prepareLaunch` runs before the app starts. */
export async function openUpdateForm(
  prepareLaunch?: (context: AppDivision & { device: FakeDevice }) => unknown,
  buttonName = 'Add update',
) {
  const division = await startAppDivision('memory', {
    milestones: [{ name: 'Bituminous layers', date: '2027-02-28', cumulativePct: 70 }],
  });
  const device = createTestDevice();
  device.locationProvider.setPosition({ lat: 17.9012, lng: 73.9485 });
  await prepareLaunch?.({ ...division, device });
  const app = await renderApp(division.server, { user: division.officer, device });
  await openProject(division.project.code, 'Progress');
  await pressButton(buttonName);
  await screen.findByLabelText('Remarks');
  return { ...division, ...app };
}
