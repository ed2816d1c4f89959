import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { renderApp } from '../../dev/testing/app/renderApp';
import {
  enterText,
  openProject,
  pressButton,
  selectOption,
} from '../../dev/testing/app/screenActions';
import { startAppDivision } from '../../dev/testing/app/startAppDivision';

defineFeature(loadFeature('__tests__/bdd/finance.feature'), test => {
  test('7. Financial percentage computed', ({ given, when, then }) => {
    given('a reviewer has opened the Finance tab of a project that costs 1,00,00,000', async () => {
      const { server, reviewer, project } = await startAppDivision('postgres', {
        sanctionedCost: '10000000',
      });
      await renderApp(server, { user: reviewer });
      await openProject(project.code, 'Finance');
    });

    when(/^the reviewer adds a running bill of (.+)$/, async amount => {
      await pressButton('Add financial entry');
      await selectOption('Type', 'Running bill');
      await enterText('Amount', amount);
      await enterText('Reference number', 'RA-01');
      await pressButton('Save entry');
      await screen.findByText(/^RA-01 · /);
    });

    then(/^Finance shows (.+)$/, async percentage => {
      expect(await screen.findByText(percentage)).toBeVisible();
    });
  });
});
