import { test } from '../testing/browser/fixtures';
import { pressButton, pressTab } from '../testing/browser/pageActions';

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
  await phone.captureScreenshot('summary-overdue-projects');
});
