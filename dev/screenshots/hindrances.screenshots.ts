import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import { enterText, openProject, pressButton, pressRadio } from '../testing/browser/pageActions';
import type { Phone } from '../testing/browser/Phone';

async function openRegister({ page }: Phone, code: string): Promise<void> {
  await openProject(page, code, 'Overview');
  await page.mouse.wheel(0, 700);
  await pressButton(page, /Hindrance register/);
}

test('hindrance register', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field' });
  await openRegister(phone, DEMO_CODES.stalled);
  await phone.captureScreenshot('hindrances');
  await pressButton(phone.page, /^Mark cleared/);
  await phone.captureScreenshot('hindrance-form-cleared');
});

test('new hindrance', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'field' });
  const { page } = phone;
  await openRegister(phone, DEMO_CODES.notStarted);
  await phone.captureScreenshot('hindrances-empty');

  await pressButton(page, 'Record hindrance');
  await pressButton(page, /^Cause:/);
  await phone.captureScreenshot('hindrance-form-causes');
  await pressRadio(page, 'Utility shifting');
  await enterText(
    page,
    'Remarks',
    'Six electric poles stand in the widened carriageway at km 2/300.',
  );
  await phone.captureScreenshot('hindrance-form');
});
