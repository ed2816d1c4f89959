import { expect, test } from '@playwright/test';

test.use({ viewport: { width: 1000, height: 900 }, colorScheme: null });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Field officer' }).click();
  await expect(page.frameLocator('iframe').getByText('RD/2026/014')).toBeVisible();
});

test('the preview keeps its session and stored projects across an offline reload', async ({
  page,
}) => {
  await page.getByLabel('Offline').check();

  await page.reload();

  await expect(page.frameLocator('iframe').getByText(/Last synced/)).toBeVisible();
  await expect(page.frameLocator('iframe').getByText('RD/2026/014')).toBeVisible();
});

test('the preview gives a second phone its own session', async ({ page }) => {
  await page.goto('/?device=2');

  await expect(page.frameLocator('iframe').getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('the control panel switches the app to the dark theme', async ({ page }) => {
  await page.getByLabel('System theme').selectOption('Dark');

  await expect(page.frameLocator('iframe').getByText('RD/2026/014')).toHaveCSS(
    'color',
    'rgb(163, 177, 198)',
  );
});
