import type { Coordinates } from '@kosmark/domain';
import { fireEvent, screen, type within } from '@testing-library/react-native';
import { invariant } from 'es-toolkit/util';

type Name = string | RegExp;
/** The queries of one app, for a test that runs two. */
export type AppQueries = ReturnType<typeof within>;

/** Waits until the button exists and is enabled. */
export async function pressButton(name: Name, view: AppQueries = screen): Promise<void> {
  fireEvent.press(await view.findByRole('button', { name, disabled: false }));
}

export async function pressTab(name: Name, view: AppQueries = screen): Promise<void> {
  fireEvent.press(await view.findByRole('tab', { name }));
}

export async function pressRadio(name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function pressCheckbox(name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function enterText(
  label: string,
  text: string,
  view: AppQueries = screen,
): Promise<void> {
  fireEvent.changeText(await view.findByLabelText(label), text);
}

export async function selectOption(fieldLabel: string, optionName: Name): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await pressRadio(optionName);
}

export async function selectDate(fieldLabel: string, date: string): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await enterText('Type a date', date);
}

/** Starts on the project list. */
export async function openProject(code: string, tabName = 'Overview'): Promise<void> {
  await pressButton(code);
  await pressTab(tabName);
}

export async function submitSignIn(email: string, password: string): Promise<void> {
  await enterText('Official email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

/** Presses the topmost site map, which is the one in a sheet while a sheet is open. */
export async function pressSiteMap(point: Coordinates): Promise<void> {
  const siteMap = (await screen.findAllByLabelText('Site map')).at(-1);
  invariant(siteMap, 'Expected a view with the label "Site map"');
  fireEvent(siteMap, 'mapPress', point);
}
