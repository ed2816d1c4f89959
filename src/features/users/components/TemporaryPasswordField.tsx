import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type FieldProps } from '../../../shared/ui';

/** Not masked, because the administrator reads it out. */
export function TemporaryPasswordField<Values extends FieldValues, Output>(
  props: Pick<FieldProps<Values, Output>, 'form' | 'name'>,
): ReactElement {
  return (
    <TextField
      {...props}
      label="Temporary password"
      hint="Keep this suggestion or type your own. The user is asked to replace it."
      icon={KeyRound}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
