import { resetPasswordSchema } from '@kosmark/domain';
import { useState } from 'react';
import { useApiMutation, type ActionState } from '../../../shared/hooks';
import { useZodForm, type ZodForm } from '../../../shared/ui';
import { generatePassword } from '../application/generatePassword';
import { resetPassword } from '../infrastructure/usersApi';

interface PasswordResetViewModel {
  form: ZodForm<typeof resetPasswordSchema>;
  mutation: ActionState;
  /** Null until the server has stored the password. */
  issuedPassword: string | null;
  submitForm: () => void;
}

export function usePasswordReset(userId: string): PasswordResetViewModel {
  const [suggestedPassword] = useState(generatePassword);
  const [issuedPassword, setIssuedPassword] = useState<string | null>(null);
  const form = useZodForm(resetPasswordSchema, { password: suggestedPassword });
  const mutation = useApiMutation({
    sendRequest: (api, { password }: { password: string }) => resetPassword(api, userId, password),
    change: { entity: 'user', id: userId },
    onSuccess: (_user, { password }) => setIssuedPassword(password),
  });
  return {
    form,
    mutation,
    issuedPassword,
    submitForm: () => void form.handleSubmit(mutation.runAction)(),
  };
}
