import { formatDate, type CalendarDate } from '@kosmark/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useService, useToday } from '../../hooks';
import { DEVICE_ADAPTERS } from '../../infrastructure';
import { Field } from './Field';
import { PickerButton } from './PickerButton';
import type { FieldProps } from './useZodForm';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

/** For a `CalendarDate` value, which is empty or null until a date is chosen. */
export function DateField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  ...dateRange
}: DateFieldProps<Values, Output>): ReactElement {
  const { DatePicker } = useService(DEVICE_ADAPTERS);
  const today = useToday();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  const date = String(field.value ?? '');

  function selectDate(selectedDate: CalendarDate): void {
    setIsOpen(false);
    field.onChange(selectedDate);
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueText={date ? formatDate(date) : undefined}
        placeholder="Choose"
        icon={Calendar}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={label}
          initialDate={date || today}
          {...dateRange}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
