import { expect, test } from '../../dev/testing/browser/fixtures';
import {
  enterCredentials,
  enterText,
  getButton,
  getVisibleText,
  openProject,
  pressButton,
  pressCheckbox,
  pressTab,
  selectDate,
  selectOption,
} from '../../dev/testing/browser/pageActions';

const PROJECT_CODE = 'BL/2027/001';
const OFFICER_EMAIL = 'new.officer@test.example';

async function changeStatus(page, actionLabel, expectedStatus) {
  await pressButton(page, 'Project actions');
  await pressButton(page, new RegExp(`^${actionLabel}`));
  await pressButton(page, actionLabel);
  await expect(getVisibleText(page, expectedStatus)).toBeVisible();
}

test('an empty division takes a project from creation to closed and reopened', async ({
  openPhone,
  server,
}) => {
  const { page } = await openPhone({ user: await server.createUser('admin') });
  const { page: officerPage } = await openPhone({ apiUrl: server.url });

  await test.step('the admin creates an officer, who signs in', async () => {
    await pressButton(page, 'Profile');
    await pressButton(page, /^Users/);
    await pressButton(page, 'Add user');
    await enterText(page, 'Name', 'Gauri Shinde');
    await enterText(page, 'Official email', OFFICER_EMAIL);
    const password = await page.getByLabel('Temporary password').inputValue();
    await pressButton(page, 'Save user');
    await pressButton(page, 'Done');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await enterCredentials(officerPage, OFFICER_EMAIL, password);
    await pressButton(officerPage, 'Sign in');
  });

  await test.step('the admin creates and assigns the project', async () => {
    await pressButton(page, /^New project/);
    await enterText(page, 'Code', PROJECT_CODE);
    await enterText(page, 'Name of work', 'Primary health centre at Limb');
    await selectOption(page, 'Work type', 'Building');
    await enterText(page, 'Scheme', 'District Plan');
    await pressButton(page, /^Assigned officers:/);
    await pressCheckbox(page, 'Gauri Shinde');
    await pressButton(page, 'Done');
    await enterText(page, 'Sanctioned cost', '1,00,00,000');
    await selectDate(page, 'Start date', '2026-07-01');
    await selectDate(page, 'Target date', '2027-06-30');
    await pressButton(page, 'Drop a pin');
    await page.getByLabel('Site map').click();
    await pressButton(page, 'Done');
    await pressButton(page, 'Save project');
    await pressButton(page, 'Back');
  });

  await test.step('the officer reports 100% and the admin approves', async () => {
    await openProject(officerPage, PROJECT_CODE);
    await pressButton(officerPage, 'Add update');
    await officerPage.getByRole('textbox', { name: 'Physical progress' }).fill('100');
    await pressButton(officerPage, 'Camera');
    await getButton(officerPage, 'View photo 1').waitFor();
    await enterText(officerPage, 'Remarks', 'The building is complete and handed over.');
    await pressButton(officerPage, 'Save update');
    await pressTab(page, 'Review');
    await pressButton(page, new RegExp(PROJECT_CODE));
    await pressButton(page, 'Approve');
  });

  await test.step('the admin records the final bill', async () => {
    await pressTab(page, 'Projects');
    await openProject(page, PROJECT_CODE, 'Finance');
    await pressButton(page, 'Add financial entry');
    await selectOption(page, 'Type', 'Final bill');
    await enterText(page, 'Amount', '96,20,000');
    await enterText(page, 'Reference number', 'FB-01');
    await pressButton(page, 'Save entry');
    await expect(getButton(page, /FB-01/)).toBeVisible();
  });

  await test.step('closing hides Add update from the officer', async () => {
    await changeStatus(page, 'Close project', /^Closed$/);
    await expect(getButton(officerPage, 'Add update')).toBeHidden();
  });

  await test.step('reopening shows it again', async () => {
    await changeStatus(page, 'Reopen project', /^Completed$/);
    await expect(getButton(officerPage, 'Add update')).toBeVisible();
  });
});
