import { createUserSchema, hasErrorCode, userSchema, type User } from '@kosmark/domain';
import { useState } from 'react';
import { useRecordMutation, type RecordMutation } from '../../../shared/hooks';
import { getErrorMessage, useFormExit, useZodForm, type ZodForm } from '../../../shared/ui';
import { generatePassword } from '../application/generatePassword';

const userFormSchema = createUserSchema.omit({ id: true });

interface CreatedAccount {
  user: User;
  password: string;
}

interface UserFormViewModel {
  form: ZodForm<typeof userFormSchema>;
  mutation: RecordMutation<User>;
  /** A password is issued only with a new account. */
  isNewAccount: boolean;
  /** Set once the account exists, for the administrator to hand over. */
  createdAccount: CreatedAccount | null;
  submitForm: () => void;
  closeForm: (toastMessage: string) => void;
}

export function useUserForm(users: User[], editedUser: User | undefined): UserFormViewModel {
  const [suggestedPassword] = useState(generatePassword);
  const [createdAccount, setCreatedAccount] = useState<CreatedAccount | null>(null);
  const form = useZodForm(userFormSchema, {
    name: editedUser?.name ?? '',
    email: editedUser?.email ?? '',
    role: editedUser?.role ?? 'field',
    password: suggestedPassword,
  });
  const closeForm = useFormExit(form.formState.isDirty && !createdAccount);

  const mutation = useRecordMutation({
    entity: 'user',
    collectionUrl: '/users',
    recordSchema: userSchema,
    editedRecord: editedUser,
    records: users,
    onSuccess: (user, { password }) =>
      typeof password === 'string'
        ? setCreatedAccount({ user, password })
        : closeForm('User saved'),
    onError: error => {
      if (hasErrorCode(error, 'duplicate_email')) {
        form.setError('email', { message: getErrorMessage(error) }, { shouldFocus: true });
      }
    },
  });
  const isNewAccount = !editedUser && !mutation.conflictingRecord;
  const saveUser = form.handleSubmit(({ password, ...details }) =>
    mutation.runAction(isNewAccount ? { ...details, password } : details),
  );

  return {
    form,
    mutation,
    isNewAccount,
    createdAccount,
    closeForm,
    submitForm: () => void saveUser(),
  };
}
