import { DEMO_CODES } from '../seed/demoCodes';
import { test } from '../testing/browser/fixtures';
import { openProject } from '../testing/browser/pageActions';

test('recovery after a render error', async ({ openPhone }) => {
  const phone = await openPhone({ role: 'viewer' });
  // Formatting an amount that is not a number throws while the Finance rows render.
  await phone.page.route('**/financial-entries*', async route => {
    const { items } = await (await route.fetch()).json();
    await route.fulfill({
      json: { items: [{ ...items[0], amount: 'invalid' }], nextCursor: null },
    });
  });
  await openProject(phone.page, DEMO_CODES.featured, 'Finance');
  await phone.page.getByText('Something went wrong').waitFor();
  await phone.captureScreenshot('recovery');
});
