import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

export function getButton(page: Page, name: Name): Locator {
  return page.getByRole('button', { name, exact: true }).first();
}

/** Ignores the screens beneath the current one, which stay in the page. */
export function getVisibleText(page: Page, text: Name): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export function waitForText(page: Page, text: Name): Promise<void> {
  return getVisibleText(page, text).waitFor();
}

export function scrollToText(page: Page, text: Name): Promise<void> {
  return getVisibleText(page, text).evaluate(element => element.scrollIntoView());
}

/** Scrolls the list under the pointer, which grows as its rows are measured, until `text` shows. */
export function scrollToEnd(page: Page, text: Name): Promise<void> {
  return expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getVisibleText(page, text)).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ timeout: 20_000 });
}

export function pressButton(page: Page, name: Name): Promise<void> {
  return getButton(page, name).click();
}

export function pressTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function pressRadio(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name }).first().click();
}

export function pressCheckbox(page: Page, name: string): Promise<void> {
  return page.getByRole('checkbox', { name }).click();
}

export function enterText(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

export async function selectOption(
  page: Page,
  fieldLabel: string,
  optionName: string,
): Promise<void> {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await pressRadio(page, optionName);
}

export async function selectDate(page: Page, fieldLabel: string, date: string): Promise<void> {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await enterText(page, 'Type a date', date);
}

export async function enterCredentials(page: Page, email: string, password: string): Promise<void> {
  await enterText(page, 'Official email', email);
  await enterText(page, 'Password', password);
}

export function enterSearchText(page: Page, text: string): Promise<void> {
  return page.getByRole('searchbox').fill(text);
}

/** Starts on the project list. */
export async function openProject(page: Page, code: string, tabName?: string): Promise<void> {
  await enterText(page, 'Search by name or code', code);
  await pressButton(page, new RegExp(code));
  if (tabName) {
    await pressTab(page, tabName);
  }
}

/** Starts on the Progress tab. Presses the card's corner, because its centre can be a photo. */
export function openTimelineUpdate(page: Page, index = 0): Promise<void> {
  return page
    .getByRole('button', { name: /^Open the \d+% update/ })
    .nth(index)
    .click({ position: { x: 20, y: 20 } });
}

/** Starts on the Overview tab, whose rows mount only near the viewport. */
export async function openHindranceRegister(page: Page): Promise<void> {
  await page.mouse.wheel(0, 700);
  await pressButton(page, /Hindrance register/);
}
