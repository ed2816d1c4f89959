import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '../sheets/OptionRow';
import { SingleOptionSheet } from '../sheets/OptionSheet';
import { Field } from './Field';
import { PickerButton } from './PickerButton';
import type { FieldProps } from './useZodForm';

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: Option<string>[];
  placeholder?: string;
}

export function SelectField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  options,
  placeholder = 'Choose',
}: SelectFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === field.value);
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueText={selectedOption?.label}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SingleOptionSheet
          title={label}
          options={options}
          selectedValue={selectedOption?.value ?? null}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
