import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import { openProject, pressButton, waitForText } from '../testing/browser/pageActions';
import { createTestProject, editTestProject } from '../testing/server/projectBuilders';

const CODES_BY_SCREENSHOT_NAME = {
  overview: DEMO_CODES.featured,
  'overview-long-name': DEMO_CODES.longName,
  'overview-devanagari': DEMO_CODES.devanagariName,
  'overview-largest-cost': DEMO_CODES.largestCost,
  'overview-not-started': DEMO_CODES.notStarted,
  'overview-stalled': DEMO_CODES.stalled,
  'overview-over-budget': DEMO_CODES.overBudget,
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
  await phone.stallRequests('/projects/');
  await openProject(phone.page, DEMO_CODES.featured);
  await phone.captureScreenshot('overview-loading');
  await phone.changeSettings({ isOnline: false });
  await phone.captureScreenshot('overview-offline');
});

test('overview after access is lost', async ({ openPhone, server }) => {
  const admin = await server.createUser('admin');
  const officer = await server.createUser('field');
  const project = await createTestProject(admin, { assignedOfficerIds: [officer.id] });
  const phone = await openPhone({ user: officer });
  await openProject(phone.page, project.code);
  await editTestProject(admin, project, { assignedOfficerIds: [] });
  await waitForText(phone.page, 'This project is no longer available');
  await phone.captureScreenshot('overview-access-lost');
});
