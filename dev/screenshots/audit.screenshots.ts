import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import {
  getButton,
  openProject,
  pressButton,
  pressRadio,
  scrollToEnd,
  waitForText,
} from '../testing/browser/pageActions';
import { captureLoadStates } from './captureStates';

test('audit log of the division', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin' });
  const { page } = phone;
  await pressButton(page, 'Profile');
  await captureLoadStates(phone, { name: 'audit-log', pathPrefix: '/audit-log' }, () =>
    pressButton(page, /^Audit log/),
  );
  await waitForText(page, /signed in/);
  await phone.captureScreenshot('audit-log-division');

  await pressButton(page, 'Record');
  await phone.captureScreenshot('audit-log-filter-sheet');
  await pressRadio(page, 'Financial entries');
  await pressButton(page, 'User');
  await pressRadio(page, 'Anil Patil');
  await getButton(page, 'Clear filters').waitFor();
  await phone.captureScreenshot('audit-log-no-matches');
});

test('audit log whose next page fails', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin' });
  const { page } = phone;
  await pressButton(page, 'Profile');
  await pressButton(page, /^Audit log/);
  await page
    .getByText(/signed in/)
    .first()
    .hover();
  await phone.failRequests('/audit-log');
  await scrollToEnd(page, /load the rest of the audit log/);
  await phone.captureScreenshot('audit-log-next-page-error');
});

test('audit log of a project', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin' });
  const { page } = phone;
  await openProject(page, DEMO_CODES.revised);
  await pressButton(page, 'Project actions');
  await pressButton(page, /^Audit log/);
  await waitForText(page, /approved the/);
  await phone.captureScreenshot('audit-log');
  await pressButton(page, /approved the/);
  await phone.captureScreenshot('audit-entry');
});
