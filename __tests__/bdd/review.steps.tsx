import type { Coordinates, ProgressUpdate } from '@kosmark/domain';
import { screen, within } from '@testing-library/react-native';
import { autoBindSteps, loadFeature, type StepDefinitions } from 'jest-cucumber';
import { EAST_BEARING, movePoint } from '../../dev/seed/movePoint';
import { renderApp } from '../../dev/testing/app/renderApp';
import { openOldestUpdate } from '../../dev/testing/app/reviewActions';
import { enterText, pressButton, pressTab } from '../../dev/testing/app/screenActions';
import { startAppDivision, type AppDivision } from '../../dev/testing/app/startAppDivision';
import { createTestJpeg } from '../../dev/testing/server/attachmentBuilders';
import { createTestProject, editTestProject } from '../../dev/testing/server/projectBuilders';
import { requireSuccess } from '../../dev/testing/server/TestClient';
import { createApprovedUpdate, submitTestUpdate } from '../../dev/testing/server/updateBuilders';

const NORTH_BEARING = 0;
const SITE_PIN = { lat: 17.9012, lng: 73.9481 };

function offsetSitePin(northKm: number, eastKm: number): Coordinates {
  return movePoint(movePoint(SITE_PIN, northKm * 1000, NORTH_BEARING), eastKm * 1000, EAST_BEARING);
}

const defineSteps: StepDefinitions = ({ given, when, then }) => {
  let division: AppDivision;
  let update: ProgressUpdate;

  function fetchUpdate() {
    return requireSuccess(division.reviewer.api.get<ProgressUpdate>(`/updates/${update.id}`));
  }

  given('a project that has not started', async () => {
    division = await startAppDivision('postgres', SITE_PIN);
  });

  given(/^its road is drawn from the site pin to (\d+) km north$/, async northKm => {
    const alignmentPoints = [SITE_PIN, offsetSitePin(Number(northKm), 0)];
    const { admin, project } = division;
    await editTestProject(admin, project, { alignmentPoints });
  });

  given(/^its officer has submitted an update of (\d+)%$/, async physicalPct => {
    const { officer, project } = division;
    update = await submitTestUpdate(officer, project, { physicalPct: Number(physicalPct) });
  });

  given(
    /^its officer has submitted an update (\d+) km north and (\d+) km east of the site pin$/,
    async (northKm, eastKm) => {
      const position = offsetSitePin(Number(northKm), Number(eastKm));
      update = await submitTestUpdate(division.officer, division.project, position);
    },
  );

  given(/^its officer has submitted a photo that was approved for project "(.+)"$/, async code => {
    const { admin, officer, project } = division;
    const otherProject = await createTestProject(admin, { code, assignedOfficerIds: [officer.id] });
    const photos = [{ content: await createTestJpeg() }];
    await createApprovedUpdate(officer, admin, otherProject, { photos });
    update = await submitTestUpdate(officer, project, { photos });
  });

  when('the reviewer opens the update', async () => {
    await renderApp(division.server, { user: division.reviewer });
    await openOldestUpdate();
  });

  when('the reviewer approves it', async () => {
    await pressButton('Approve');
    await screen.findByText('Nothing to review');
  });

  when('the reviewer returns it without a reason', async () => {
    await pressButton('Return');
    await pressButton('Return update');
  });

  when(/^the reviewer enters the reason "(.+)" and returns it$/, async reason => {
    await enterText('Reason', reason);
    await pressButton('Return update');
    await screen.findByText('Nothing to review');
  });

  then(/^the project is "(.+)" with physical progress (.+)$/, async (status, percentage) => {
    await pressTab('Projects');
    const card = within(await screen.findByRole('button', { name: /RD\/2026\/014/ }));

    expect(await card.findByText(status)).toBeVisible();
    expect(card.getByText(percentage)).toBeVisible();
  });

  then('the return is refused', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent('This is required.');
    expect(await fetchUpdate()).toMatchObject({ state: 'submitted' });
  });

  then(/^the update is returned with the reason "(.+)"$/, async returnReason => {
    expect(await fetchUpdate()).toMatchObject({ state: 'returned', returnReason });
  });

  then(/^it is flagged "(.+)" with "(.+)"$/, async (label, explanation) => {
    expect(await screen.findByText(label)).toBeVisible();
    expect(screen.getByText(explanation, { exact: false })).toBeVisible();
  });

  then(/^it is "(.+)" and not flagged "(.+)"$/, async (distance, label) => {
    expect(await screen.findByText(distance)).toBeVisible();
    expect(screen.queryByText(label)).toBeNull();
  });
};

autoBindSteps([loadFeature('__tests__/bdd/review.feature')], [defineSteps]);
