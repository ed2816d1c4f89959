import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import { enterText, openProject, pressButton } from '../testing/browser/pageActions';

test('finance tab', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  const codesByScreenshot = {
    finance: DEMO_CODES.featured,
    'finance-largest': DEMO_CODES.largestCost,
    'finance-over-budget': DEMO_CODES.overBudget,
    'finance-empty': DEMO_CODES.notStarted,
  };
  for (const [name, code] of Object.entries(codesByScreenshot)) {
    await openProject(phone.page, code, 'Finance');
    await phone.captureScreenshot(name);
    await pressButton(phone.page, 'Back');
  }

  await phone.failRequests('/financial-entries');
  await openProject(phone.page, DEMO_CODES.stalled, 'Finance');
  await phone.captureScreenshot('finance-error');
  await phone.stallRequests('/financial-entries');
  await pressButton(phone.page, 'Retry');
  await phone.captureScreenshot('finance-loading');
  await phone.changeSettings({ isOnline: false });
  await phone.captureScreenshot('finance-offline');
});

test('financial entry form', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  const { page } = phone;
  await openProject(page, DEMO_CODES.featured, 'Finance');
  await pressButton(page, 'Add financial entry');
  await pressButton(page, 'Save entry');
  await phone.captureScreenshot('entry-form-invalid');

  await enterText(page, 'Amount', '12,50,000');
  await enterText(page, 'Reference number', 'RA-03');
  await phone.captureScreenshot('entry-form');
  await pressButton(page, /^Type:/);
  await phone.captureScreenshot('entry-form-types');
  await pressButton(page, 'Close');

  await phone.changeSettings({ isOnline: false });
  await phone.captureScreenshot('entry-form-offline');
  await phone.changeSettings({ isOnline: true });
  await pressButton(page, 'Close form');
  await phone.captureScreenshot('entry-form-discard');
  await pressButton(page, 'Discard');

  await pressButton(page, /^Running bill/);
  await pressButton(page, 'Delete entry');
  await phone.captureScreenshot('entry-form-delete');
});
