import { changePasswordSchema, hasErrorCode, type ChangePasswordInput } from '@kosmark/domain';
import { z } from 'zod';
import { useApiMutation, useCurrentUser, type AsyncAction } from '../../../shared/hooks';
import { setServerFieldError, useFormExit, useZodForm, type ZodForm } from '../../../shared/ui';
import { changePassword } from '../infrastructure/profileApi';

const passwordFormSchema = changePasswordSchema
  .extend({ repeatedPassword: z.string() })
  .refine(values => values.newPassword !== values.currentPassword, {
    path: ['newPassword'],
    error: 'Choose a password that differs from the current one.',
  })
  .refine(values => values.repeatedPassword === values.newPassword, {
    path: ['repeatedPassword'],
    error: 'The two passwords do not match.',
  });

interface ChangePasswordViewModel {
  form: ZodForm<typeof passwordFormSchema>;
  mutation: AsyncAction<ChangePasswordInput>;
  submitForm: () => void;
}

export function useChangePassword(): ChangePasswordViewModel {
  const user = useCurrentUser();
  const form = useZodForm(passwordFormSchema, {
    currentPassword: '',
    newPassword: '',
    repeatedPassword: '',
  });
  const closeForm = useFormExit(form.formState.isDirty);
  const mutation = useApiMutation({
    sendRequest: changePassword,
    change: { entity: 'user', id: user.id },
    onSuccess: () => closeForm('Password changed'),
    onError: error => {
      if (hasErrorCode(error, 'incorrect_password')) {
        setServerFieldError(form, 'currentPassword', error);
      }
    },
  });
  return { form, mutation, submitForm: () => void form.handleSubmit(mutation.runAction)() };
}
