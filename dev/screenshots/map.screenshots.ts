import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import {
  enterSearchText,
  getButton,
  openProject,
  pressButton,
  pressTab,
  waitForText,
} from '../testing/browser/pageActions';
import type { Phone } from '../testing/browser/Phone';

async function openMap(phone: Phone): Promise<Phone> {
  await waitForText(phone.page, DEMO_CODES.featured);
  await pressTab(phone.page, 'Map');
  return phone;
}

test('map', async ({ openPhone }) => {
  const phone = await openMap(await openPhone({ role: 'reviewer' }));
  const { page } = phone;
  await phone.captureScreenshot('map');

  await pressButton(page, 'Near me');
  await phone.captureScreenshot('map-near-me');

  await enterSearchText(page, DEMO_CODES.featured);
  await page.getByRole('button', { name: `${DEMO_CODES.featured},` }).click();
  await phone.captureScreenshot('map-selected');

  await enterSearchText(page, 'metro station');
  await waitForText(page, 'No matching projects');
  await phone.captureScreenshot('map-no-matches');
});

test('map with two projects at one coordinate', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field' });
  const { page } = phone;
  await openProject(page, DEMO_CODES.lowerPct);
  await pressButton(page, /Site radius/);
  await phone.captureScreenshot('map-shared-site');
  await pressButton(page, /projects at this location/);
  await phone.captureScreenshot('map-shared-site-sheet');
});

test('map without the location permission', async ({ openPhone }) => {
  const phone = await openMap(await openPhone({ role: 'field', locationPermission: 'blocked' }));
  await phone.captureScreenshot('map-location-denied');
});

test('map without tiles', async ({ openPhone }) => {
  const phone = await openMap(await openPhone({ role: 'field', mapCondition: 'tiles_failing' }));
  await getButton(phone.page, 'Near me').waitFor();
  await phone.advanceTime(15_000);
  await phone.captureScreenshot('map-tiles-failed');
  await phone.changeSettings({ isOnline: false });
  await phone.captureScreenshot('map-offline');
});

test('map without a key', async ({ openPhone }) => {
  const phone = await openMap(await openPhone({ role: 'field', mapCondition: 'key_missing' }));
  await phone.captureScreenshot('map-key-missing');
});
