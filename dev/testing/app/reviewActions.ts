import { fireEvent, screen } from '@testing-library/react-native';
import { invariant } from 'es-toolkit/util';
import { pressTab, type AppQueries } from './screenActions';

/** Starts on any tab, and resolves when the review screen shows the first update of the queue. */
export async function openOldestUpdate(view: AppQueries = screen): Promise<void> {
  await pressTab(/^Review/, view);
  const [card] = await view.findAllByRole('button', { name: /^From \d+% to \d+%$/ });
  invariant(card, 'Expected an update in the review queue');
  fireEvent.press(card);
  await view.findByText('Physical progress');
}
