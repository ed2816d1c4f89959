import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import {
  enterSearchText,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressTab,
  waitForText,
} from '../testing/browser/pageActions';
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
  await waitForText(page, DEMO_CODES.featured);
  await phone.captureScreenshot('projects');

  await phone.changeSettings({ isOnline: false });
  await phone.captureScreenshot('projects-offline');
  await phone.changeSettings({ isOnline: true });

  await enterSearchText(page, 'rd-2026-02');
  await phone.captureScreenshot('projects-long-names');
  await enterSearchText(page, 'metro station');
  await phone.captureScreenshot('projects-no-matches');
  await pressButton(page, 'Clear filters');

  await pressButton(page, 'Location not set');
  await phone.captureScreenshot('projects-location-not-set');
});

test('project list of an administrator', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'admin' });
  const { page } = phone;
  await pressButton(page, 'Attention');
  await pressCheckbox(page, 'Overdue');
  await phone.captureScreenshot('projects-filter-sheet');
  await pressButton(page, 'Done');

  await pressButton(page, 'Sort projects');
  await phone.captureScreenshot('projects-sort-sheet');
  await pressRadio(page, 'Distance');
  await phone.captureScreenshot('projects-by-distance');
});

test('project list without the location permission', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field', locationPermission: 'blocked' });
  await pressButton(phone.page, 'Sort projects');
  await pressRadio(phone.page, 'Distance');
  await phone.captureScreenshot('projects-location-denied');
});

test('tabs of a new division', async ({ openPhone, server }) => {
  const phone = await openPhone({ user: await server.createUser('admin') });
  await waitForText(phone.page, 'Set up your division');
  await captureTabs(phone, 'new-division');
});

test('tabs of a new officer', async ({ openPhone, server }) => {
  const user = await server.createUser('field', { hasTemporaryPassword: true });
  const phone = await openPhone({ user });
  await waitForText(phone.page, 'No projects assigned to you');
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
  await waitForText(phone.page, 'Could not load your projects');
  await captureTabs(phone, 'error');
});
