import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import { openProject, pressButton } from '../../../../dev/testing/app/screenActions';
import { startAppDivision, type AppDivision } from '../../../../dev/testing/app/startAppDivision';
import { createTestProject, editTestProject } from '../../../../dev/testing/server/projectBuilders';

async function openAuditLog({ server, admin }: AppDivision) {
  await renderApp(server, { user: admin });
  await pressButton('Profile');
  await pressButton(/^Audit log/);
}

describe('the audit log', () => {
  test('describes a write in a sentence', async () => {
    await openAuditLog(await startAppDivision());

    expect(await screen.findByText('Sanjay Deshmukh created project RD/2026/014')).toBeVisible();
  });

  test('shows the old and new value of an edit', async () => {
    const division = await startAppDivision();
    await editTestProject(division.admin, division.project, {
      sanctionedCost: '12000000',
    });

    await openAuditLog(division);

    expect(
      await screen.findByLabelText('Sanctioned cost changed from ₹1,00,00,000 to ₹1,20,00,000'),
    ).toBeVisible();
  });

  test('names the device of an entry', async () => {
    await openAuditLog(await startAppDivision());

    const [newestSignIn] = await screen.findAllByRole('button', {
      name: 'Sanjay Deshmukh signed in',
    });
    fireEvent.press(newestSignIn);

    expect(
      await screen.findByText(
        /^(Samsung SM-A146B, Android 15|Apple iPhone 13, iOS 26.1), Kosmark 1.0.0/,
      ),
    ).toBeVisible();
  });

  test('omits other projects when opened from a project', async () => {
    const { server, admin } = await startAppDivision();
    await createTestProject(admin, { code: 'BR/7' });
    await renderApp(server, { user: admin });
    await openProject('RD/2026/014');
    await pressButton('Project actions');

    await pressButton(/^Audit log/);

    await screen.findByText('Sanjay Deshmukh created project RD/2026/014');
    expect(screen.getAllByText(/created project/)).toHaveLength(1);
  });
});
