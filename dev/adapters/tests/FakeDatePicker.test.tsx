import { fireEvent, render, screen } from '@testing-library/react-native';
import { FakeDatePicker } from '../views/FakeDatePicker';

function renderPicker() {
  const onSelect = jest.fn();
  render(
    <FakeDatePicker
      title="Date"
      initialDate="2027-01-10"
      maximumDate="2027-01-10"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />,
  );
  return onSelect;
}

describe('FakeDatePicker', () => {
  test('pressing a day of the previous month selects its date', () => {
    const onSelect = renderPicker();

    fireEvent.press(screen.getByLabelText('Previous month'));
    fireEvent.press(screen.getByText('15'));

    expect(onSelect).toHaveBeenCalledWith('2026-12-15');
  });

  test('typing maximumDate selects it', () => {
    const onSelect = renderPicker();

    fireEvent.changeText(screen.getByLabelText('Type a date'), '2027-01-10');

    expect(onSelect).toHaveBeenCalledWith('2027-01-10');
  });

  test('typing a date after maximumDate selects nothing', () => {
    const onSelect = renderPicker();

    fireEvent.changeText(screen.getByLabelText('Type a date'), '2027-01-11');

    expect(onSelect).not.toHaveBeenCalled();
  });
});
