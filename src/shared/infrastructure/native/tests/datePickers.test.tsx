import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { DatePickerProps } from '../../../application/ports';
import { AndroidDatePicker } from '../datePicker/AndroidDatePicker';
import { IosDatePicker } from '../datePicker/IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {
    open: jest.fn(({ minimumDate, maximumDate }) => {
      if (minimumDate > maximumDate) {
        throw new Error('minimumDate is after maximumDate');
      }
    }),
    dismiss: jest.fn(),
  },
}));

const openMock = DateTimePickerAndroid.open as jest.Mock;

function renderPicker(
  Picker: ComponentType<DatePickerProps>,
  props: Partial<DatePickerProps> = {},
) {
  const handlers = { onSelect: jest.fn(), onDismiss: jest.fn() };
  const createElement = (changes: Partial<DatePickerProps>) => (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Picker title="Start date" initialDate="2027-01-08" {...handlers} {...changes} />
    </SafeAreaInsetsContext>
  );
  render(createElement(props));
  const updateProps = (changes: Partial<DatePickerProps>) =>
    screen.rerender(createElement(changes));
  return { ...handlers, updateProps };
}

const getDialogOptions = () => openMock.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

describe('AndroidDatePicker', () => {
  test('opens on the initial date with limits that include whole days', () => {
    renderPicker(AndroidDatePicker, { minimumDate: '2027-01-01', maximumDate: '2027-01-10' });
    expect(getDialogOptions()).toMatchObject({
      value: new Date(2027, 0, 8, 12),
      minimumDate: new Date(2027, 0, 1),
      maximumDate: new Date(2027, 0, 10, 23, 59, 59),
    });
  });

  test('opens without limits when minimumDate is after maximumDate', () => {
    renderPicker(AndroidDatePicker, { minimumDate: '2027-02-01', maximumDate: '2027-01-10' });
    expect(getDialogOptions()).not.toHaveProperty('minimumDate');
  });

  test.each([0, 23])('reports the local date of a selection at hour %d', hour => {
    const { onSelect } = renderPicker(AndroidDatePicker);
    getDialogOptions().onValueChange({}, new Date(2027, 2, 5, hour));
    expect(onSelect.mock.calls).toEqual([['2027-03-05']]);
  });

  test('calls onDismiss when the user cancels', () => {
    const { onDismiss } = renderPicker(AndroidDatePicker);
    getDialogOptions().onDismiss();
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog when its props change', () => {
    renderPicker(AndroidDatePicker).updateProps({ onSelect: jest.fn() });
    expect(openMock).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    renderPicker(AndroidDatePicker);
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDatePicker', () => {
  function changeDate(date: Date) {
    fireEvent(screen.getByLabelText('Start date'), 'valueChange', {}, date);
  }

  test('reports only the date that Done confirms', () => {
    const { onSelect } = renderPicker(IosDatePicker);
    changeDate(new Date(2027, 1, 8));
    changeDate(new Date(2027, 1, 20));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onSelect.mock.calls).toEqual([['2027-02-20']]);
  });

  test.each([
    [{ minimumDate: '2027-04-01' }, '2027-04-01'],
    [{ maximumDate: '2026-12-31' }, '2026-12-31'],
  ])('clamps the initial date to the limit %j', (limits, expected) => {
    const { onSelect } = renderPicker(IosDatePicker, limits);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onSelect).toHaveBeenCalledWith(expected);
  });

  test('calls onDismiss on Close', () => {
    const { onDismiss } = renderPicker(IosDatePicker);
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
