import type { Locator, Page } from '@playwright/test';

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
