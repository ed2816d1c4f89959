import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { renderApp } from '../../dev/testing/app/renderApp';
import { enterText } from '../../dev/testing/app/screenActions';
import { startAppDivision } from '../../dev/testing/app/startAppDivision';
import { createTestProject } from '../../dev/testing/server/projectBuilders';

defineFeature(loadFeature('__tests__/bdd/projectVisibility.feature'), test => {
  test('4. Unassigned project hidden', ({ given, when, then }) => {
    given(
      /^a field officer is assigned to project (\S+) but not to project (\S+)$/,
      async (assignedCode, unassignedCode) => {
        const { server, admin, officer } = await startAppDivision('postgres', {
          code: assignedCode,
        });
        await createTestProject(admin, { code: unassignedCode });
        await renderApp(server, { user: officer });
        await screen.findByText(assignedCode);
      },
    );

    when(/^the officer searches the list for (\S+)$/, code =>
      enterText('Search by name or code', code),
    );

    then(/^project (\S+) is not found$/, async code => {
      expect(await screen.findByText('No matching projects')).toBeVisible();
      expect(screen.queryByText(code)).toBeNull();
    });
  });
});
