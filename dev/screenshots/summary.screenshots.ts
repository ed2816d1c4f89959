import { test } from '../testing/browser/fixtures';
import { enterSearchText, pressButton, pressTab } from '../testing/browser/pageActions';
import { createDivision } from './createDivision';

test('summary', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  const { page } = phone;
  await pressTab(page, 'Summary');
  await page.getByText('Needs attention').hover();
  await phone.captureScreenshot('summary');

  await phone.changeSettings({ isOnline: false });
  await phone.captureScreenshot('summary-offline');
  await phone.changeSettings({ isOnline: true });

  await page.mouse.wheel(0, 600);
  await phone.captureScreenshot('summary-hindrances');
  await page.mouse.wheel(0, 300);
  await pressButton(page, 'Contractor');
  await phone.captureScreenshot('summary-by-contractor');

  await pressButton(page, /^Overdue/);
  await phone.captureScreenshot('filtered-projects');
  await enterSearchText(page, 'metro station');
  await phone.captureScreenshot('filtered-projects-no-matches');
  await pressButton(page, 'Clear filters');
  await phone.changeSettings({ isOnline: false });
  await phone.captureScreenshot('filtered-projects-offline');
});

test('a count without projects', async ({ openPhone, server }) => {
  const phone = await openPhone({ user: (await createDivision(server)).reviewer });
  await pressTab(phone.page, 'Summary');
  await pressButton(phone.page, /^Stalled/);
  await phone.captureScreenshot('filtered-projects-empty');
});
