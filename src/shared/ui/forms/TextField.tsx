import { use, type ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { FocusedInputContext } from '../layout/ScrollBody';
import { Field } from './Field';
import { Input, type InputProps } from './Input';
import type { FieldProps } from './useZodForm';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, InputProps {
  /** The field that the keyboard's Next key focuses. */
  nextField?: FieldPath<Values>;
  /** Shows a counter. Longer text is refused by the schema and never cut off. */
  characterLimit?: number;
}

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  nextField,
  characterLimit,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const setFocusedInput = use(FocusedInputContext);
  const text = String(field.value ?? '');
  const nextKeyProps: InputProps = nextField
    ? {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextField),
      }
    : {};
  return (
    <Field
      label={label}
      hint={hint}
      counter={characterLimit ? `${text.trim().length} / ${characterLimit}` : undefined}
      errorMessage={fieldState.error?.message}
    >
      <Input
        ref={field.ref}
        aria-label={label}
        value={text}
        onChangeText={field.onChange}
        onFocus={event => setFocusedInput(event.target)}
        onBlur={() => {
          setFocusedInput(null);
          field.onBlur();
        }}
        hasError={fieldState.invalid}
        {...nextKeyProps}
        {...inputProps}
      />
    </Field>
  );
}
