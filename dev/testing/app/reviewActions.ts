import { fireEvent, screen } from '@testing-library/react-native';
import { invariant } from 'es-toolkit/util';
import { pressTab, type AppQueries } from './screenActions';

/** Starts on any tab, and resolves when the review screen shows the first update of the queue. */
export async function openOldestUpdate(view: AppQueries = screen): Promise<void> {
  await pressTab(/^Review/, view);
  const [progressChange] = await view.findAllByLabelText(/^From \d+% to \d+%$/);
  invariant(progressChange, 'Expected an update in the review queue');
  fireEvent.press(progressChange);
  await view.findByText('Physical progress');
}
