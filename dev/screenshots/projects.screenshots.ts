import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import { pressButton, pressTab } from '../testing/browser/pageActions';
import type { Phone } from '../testing/browser/Phone';

/** Captures `stateName` on each tab that shows the projects. */
async function captureTabs(phone: Phone, stateName: string): Promise<void> {
  for (const name of ['Projects', 'Map', 'Summary']) {
    await pressTab(phone.page, name);
    await phone.captureScreenshot(`${name.toLowerCase()}-${stateName}`);
  }
}

test('project list', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field' });
  const { page } = phone;
  await page.getByText(DEMO_CODES.featured).waitFor();
  await phone.captureScreenshot('projects');

  await phone.changeSettings({ isOnline: false });
  await phone.captureScreenshot('projects-offline');
  await phone.changeSettings({ isOnline: true });

  await page.getByRole('searchbox').fill('rd-2026-02');
  await phone.captureScreenshot('projects-long-names');
  await page.getByRole('searchbox').fill('metro station');
  await phone.captureScreenshot('projects-no-matches');
  await pressButton(page, 'Clear filters');

  await pressButton(page, 'Location not set');
  await phone.captureScreenshot('projects-location-not-set');
});

test('project list of an administrator', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin' });
  const { page } = phone;
  await pressButton(page, 'Attention');
  await page.getByRole('checkbox', { name: 'Overdue' }).click();
  await phone.captureScreenshot('projects-filter-sheet');
  await pressButton(page, 'Done');

  await pressButton(page, 'Sort projects');
  await phone.captureScreenshot('projects-sort-sheet');
  await page.getByRole('radio', { name: 'Distance' }).click();
  await phone.captureScreenshot('projects-by-distance');
});

test('project list without the location permission', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field', locationPermission: 'blocked' });
  await pressButton(phone.page, 'Sort projects');
  await phone.page.getByRole('radio', { name: 'Distance' }).click();
  await phone.captureScreenshot('projects-location-denied');
});

test('tabs of a new division', async ({ openPhone, server }) => {
  const phone = await openPhone({ user: await server.createUser('admin') });
  await phone.page.getByText('Set up your division').waitFor();
  await captureTabs(phone, 'new-division');
});

test('tabs of a new officer', async ({ openPhone, server }) => {
  const user = await server.createUser('field', { hasTemporaryPassword: true });
  const phone = await openPhone({ user });
  await phone.page.getByText('No projects assigned to you').waitFor();
  await captureTabs(phone, 'empty');
});

test('tabs during the first sync', async ({ openPhone, server }) => {
  const phone = await openPhone({ apiUrl: server.url });
  await phone.stallRequests('/projects');
  await phone.signIn(await server.createUser('field'));
  await captureTabs(phone, 'loading');
});

test('tabs after a failed first sync', async ({ openPhone, server }) => {
  const phone = await openPhone({ apiUrl: server.url });
  await phone.failRequests('/projects');
  await phone.signIn(await server.createUser('field'));
  await phone.page.getByText('Could not load your projects').waitFor();
  await captureTabs(phone, 'error');
});
