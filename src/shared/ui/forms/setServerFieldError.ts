import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../feedback/errorMessages';

/** Shows `error`, which the server returned, at the field `name` and focuses that field. */
export function setServerFieldError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  name: FieldPath<Values>,
  error: unknown,
): void {
  form.setError(name, { message: getErrorMessage(error) }, { shouldFocus: true });
}
