import { test } from '../testing/browser/fixtures';

test('summary', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  const { page } = phone;
  await page.getByRole('tab', { name: 'Summary' }).click();
  await page.getByText('Needs attention').hover();
  await phone.captureScreenshot('summary');

  await phone.changeSettings({ isOnline: false });
  await phone.captureScreenshot('summary-offline');
  await phone.changeSettings({ isOnline: true });

  await page.mouse.wheel(0, 600);
  await phone.captureScreenshot('summary-hindrances');
  await page.mouse.wheel(0, 300);
  await page.getByRole('button', { name: 'Contractor', exact: true }).click();
  await phone.captureScreenshot('summary-by-contractor');

  await page.getByRole('button', { name: /^Overdue/ }).click();
  await phone.captureScreenshot('summary-overdue-projects');
});
