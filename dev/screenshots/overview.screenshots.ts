import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import { openProject, pressButton, waitForText } from '../testing/browser/pageActions';
import { captureLoadStates } from './captureStates';

const CODES_BY_SCREENSHOT_NAME = {
  overview: DEMO_CODES.featured,
  'overview-long-name': DEMO_CODES.longName,
  'overview-devanagari': DEMO_CODES.devanagariName,
  'overview-largest-cost': DEMO_CODES.largestCost,
  'overview-not-started': DEMO_CODES.notStarted,
  'overview-stalled': DEMO_CODES.stalled,
  'overview-over-budget': DEMO_CODES.overBudget,
  'overview-closed': DEMO_CODES.closed,
  'overview-location-not-set': DEMO_CODES.withoutLocation,
};

test('overview', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field' });
  for (const [name, code] of Object.entries(CODES_BY_SCREENSHOT_NAME)) {
    await openProject(phone.page, code);
    await phone.captureScreenshot(name);
    await pressButton(phone.page, 'Back');
  }
});

test('overview with orders', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'viewer' });
  await openProject(phone.page, DEMO_CODES.revised);
  await phone.captureScreenshot('overview-revised');
  await phone.page.mouse.wheel(0, 700);
  await phone.captureScreenshot('overview-milestones');
  await phone.page.mouse.wheel(0, 2_000);
  await phone.captureScreenshot('overview-orders');
});

test('overview without its history', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'viewer' });
  await waitForText(phone.page, DEMO_CODES.featured);
  await captureLoadStates(phone, { name: 'overview', pathPrefix: '/projects/' }, () =>
    openProject(phone.page, DEMO_CODES.featured),
  );
});
