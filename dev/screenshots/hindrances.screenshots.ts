import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import {
  enterText,
  openHindranceRegister,
  openProject,
  pressButton,
  pressRadio,
  waitForText,
} from '../testing/browser/pageActions';
import { captureLoadStates, captureWriteStates } from './captureStates';

test('hindrance register', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field' });
  await openProject(phone.page, DEMO_CODES.stalled);
  await openHindranceRegister(phone.page);
  await phone.captureScreenshot('hindrances');
  await pressButton(phone.page, /^Mark cleared/);
  await phone.captureScreenshot('hindrance-form-cleared');
});

test('new hindrance', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field' });
  const { page } = phone;
  await openProject(phone.page, DEMO_CODES.notStarted);
  await openHindranceRegister(phone.page);
  await phone.captureScreenshot('hindrances-empty');

  await pressButton(page, 'Record hindrance');
  await pressButton(page, 'Save hindrance');
  await phone.captureScreenshot('hindrance-form-invalid');
  await pressButton(page, /^Cause:/);
  await phone.captureScreenshot('hindrance-form-causes');
  await pressRadio(page, 'Utility shifting');
  await enterText(
    page,
    'Remarks',
    'Six electric poles stand in the widened carriageway at km 2/300.',
  );
  await phone.captureScreenshot('hindrance-form');
  const options = { name: 'hindrance-form', pathPrefix: '/hindrances' };
  await captureWriteStates(phone, options, 'Save hindrance');
});

test('hindrance register without stored data', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'viewer' });
  await captureLoadStates(phone, { name: 'hindrances', pathPrefix: '/hindrances' }, async () => {
    await openProject(phone.page, DEMO_CODES.revised);
    await openHindranceRegister(phone.page);
  });
  await waitForText(phone.page, 'Time lost');
  await phone.captureScreenshot('hindrances-cleared');
});
