import { expect, type Locator, type Page } from '@playwright/test';
import { pressButton, waitForText } from '../testing/browser/pageActions';
import type { Phone } from '../testing/browser/Phone';

interface StateOptions {
  /** The start of each screenshot's name. */
  name: string;
  /** The requests that are stalled or failed. */
  pathPrefix: string;
}

function getRetryButton(page: Page): Locator {
  return page.getByRole('button', { name: /^Retry/ }).last();
}

/** Repeats, because a refetch replaces the button with skeletons until it fails too. */
async function revealRetryButton(page: Page, message: RegExp): Promise<void> {
  await waitForText(page, message);
  await expect(() => getRetryButton(page).scrollIntoViewIfNeeded()).toPass();
}

/** Captures the loading, offline and error states of a screen without stored data, then loads it. */
export async function captureLoadStates(
  phone: Phone,
  { name, pathPrefix }: StateOptions,
  openScreen: () => Promise<void>,
): Promise<void> {
  const { page } = phone;
  await phone.stallRequests(pathPrefix);
  await openScreen();
  await page.getByRole('progressbar').filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await phone.captureScreenshot(`${name}-loading`);

  await phone.changeSettings({ isOnline: false });
  await revealRetryButton(page, /Connect to the internet/);
  await phone.captureScreenshot(`${name}-offline`);

  await phone.failRequests(pathPrefix);
  await Promise.all([
    page.waitForResponse(response => response.status() === 503),
    phone.changeSettings({ isOnline: true }),
  ]);
  await revealRetryButton(page, /^Could not load/);
  await phone.captureScreenshot(`${name}-error`);

  await phone.restoreRequests();
  await getRetryButton(page).click();
}

/** Captures a filled form offline, after a failed write, and during a write that never completes. */
export async function captureWriteStates(
  phone: Phone,
  { name, pathPrefix }: StateOptions,
  buttonName: string | RegExp,
): Promise<void> {
  const { page } = phone;
  await phone.changeSettings({ isOnline: false });
  await phone.captureScreenshot(`${name}-offline`);

  await phone.changeSettings({ isOnline: true });
  await phone.failRequests(pathPrefix);
  await pressButton(page, buttonName);
  await waitForText(page, /^The server could not be reached/);
  await phone.captureScreenshot(`${name}-error`);

  await phone.stallRequests(pathPrefix);
  await pressButton(page, buttonName);
  await phone.captureScreenshot(`${name}-busy`);
}
