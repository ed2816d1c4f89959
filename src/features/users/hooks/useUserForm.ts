import { createUserSchema, hasErrorCode, type User } from '@kosmark/domain';
import { useState } from 'react';
import { useRecordMutation, type RecordMutation } from '../../../shared/hooks';
import { setServerFieldError, useFormExit, useZodForm, type ZodForm } from '../../../shared/ui';
import { generatePassword } from '../application/generatePassword';
import { USER_COLLECTION } from '../infrastructure/usersApi';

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
  /** Null until the server has created the account. */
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
    collection: USER_COLLECTION,
    editedRecord: editedUser,
    records: users,
    onSuccess: (user, { password }) =>
      typeof password === 'string'
        ? setCreatedAccount({ user, password })
        : closeForm('User saved'),
    onError: error => {
      if (hasErrorCode(error, 'duplicate_email')) {
        setServerFieldError(form, 'email', error);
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
