import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import {
  enterText,
  openProject,
  pressButton,
  scrollToText,
  waitForText,
} from '../testing/browser/pageActions';
import { captureLoadStates, captureWriteStates } from './captureStates';
import { createDivision } from './createDivision';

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

  await enterText(page, 'Reference number', 'RA-02');
  await pressButton(page, 'Save entry');
  await phone.captureScreenshot('entry-form-repeated-reference');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close form');
  await phone.captureScreenshot('entry-form-discard');
  await pressButton(page, 'Discard');

  await pressButton(page, /^Running bill/);
  await pressButton(page, 'Delete entry');
  await phone.captureScreenshot('entry-form-delete');
  await pressButton(page, 'Cancel');
  const options = { name: 'entry-form', pathPrefix: '/financial-entries' };
  await captureWriteStates(phone, options, 'Save entry');
});

test('finance tab without stored data', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  await captureLoadStates(phone, { name: 'finance', pathPrefix: '/financial-entries' }, () =>
    openProject(phone.page, DEMO_CODES.featured, 'Finance'),
  );
});

test('financial entry form without stored data', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'reviewer' });
  const options = { name: 'entry-form-opening', pathPrefix: '/financial-entries' };
  await captureLoadStates(phone, options, async () => {
    await openProject(phone.page, DEMO_CODES.featured, 'Finance');
    await pressButton(phone.page, 'Add financial entry');
  });
});

test('financial entry form after a lost response', async ({ openPhone, server }) => {
  const { reviewer, project } = await createDivision(server);
  const phone = await openPhone({ user: reviewer });
  const { page } = phone;
  await openProject(page, project.code, 'Finance');
  await pressButton(page, 'Add financial entry');
  await enterText(page, 'Amount', '12,50,000');
  await enterText(page, 'Reference number', 'RA-01');
  await page.route('**/financial-entries', route => route.fetch().then(() => route.abort()));
  await pressButton(page, 'Save entry');
  await waitForText(page, 'The server could not be reached');

  await phone.restoreRequests();
  await enterText(page, 'Amount', '15,20,000');
  await pressButton(page, 'Save entry');
  await scrollToText(page, 'Your first attempt was saved');
  await phone.captureScreenshot('entry-form-conflict');
});
