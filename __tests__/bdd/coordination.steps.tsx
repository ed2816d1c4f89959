import { autoBindSteps, loadFeature, type StepDefinitions } from 'jest-cucumber';
import { renderTwoApps } from '../../dev/testing/app/renderApp';
import { openOldestUpdate } from '../../dev/testing/app/reviewActions';
import { enterText, pressButton, type AppQueries } from '../../dev/testing/app/screenActions';
import { startAppDivision } from '../../dev/testing/app/startAppDivision';
import { submitTestUpdate } from '../../dev/testing/server/updateBuilders';

type Participant = 'officer' | 'reviewer';

const defineSteps: StepDefinitions = ({ given, when, then }) => {
  let views: Record<Participant, AppQueries>;

  given('a reviewer and an officer with a submitted update each have the app open', async () => {
    const { server, officer, reviewer, project } = await startAppDivision('postgres');
    await submitTestUpdate(officer, project);
    // The assignment has already notified the officer.
    await officer.api.post('/notifications/read', {});
    const [officerView, reviewerView] = await renderTwoApps(server, officer, reviewer);
    views = { officer: officerView, reviewer: reviewerView };
    await views.officer.findByText(project.code);
  });

  when(/^the reviewer returns the update because "(.+)"$/, async reason => {
    await openOldestUpdate(views.reviewer);
    await pressButton('Return', views.reviewer);
    await enterText('Reason', reason, views.reviewer);
    await pressButton('Return update', views.reviewer);
    await views.reviewer.findByRole('button', { name: 'Notifications' });
  });

  when(/^the (officer|reviewer) comments "(.+)"$/, async (participant: Participant, text) => {
    await enterText('Comment', text, views[participant]);
    await pressButton('Send comment', views[participant]);
  });

  when(/^the officer corrects the update to (\d+)% and resends it$/, async physicalPct => {
    await pressButton('Correct and resend', views.officer);
    await enterText('Physical progress', physicalPct, views.officer);
    await pressButton('Save update', views.officer);
  });

  when('the reviewer opens the correction and approves it', async () => {
    await pressButton('Open the correction', views.reviewer);
    await pressButton('Review this update', views.reviewer);
    await pressButton('Approve', views.reviewer);
  });

  then(
    /^the (officer|reviewer)'s notification opens the update with "(.+)"$/,
    async (participant: Participant, text) => {
      const view = views[participant];
      await pressButton('Notifications, 1 unread', view);
      await pressButton(text, view);
      await view.findByRole('heading', { name: 'Progress update' });

      expect(await view.findByText(text, { exact: false })).toBeVisible();
    },
  );

  then(/^the officer sees "(.+)"$/, async text => {
    expect(await views.officer.findByText(text)).toBeVisible();
  });
};

autoBindSteps([loadFeature('__tests__/bdd/coordination.feature')], [defineSteps]);
