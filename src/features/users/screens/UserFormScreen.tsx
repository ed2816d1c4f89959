import { ROLE_LABELS, type Role, type User } from '@kosmark/domain';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  ConflictNotice,
  createOptions,
  RecordFormLoader,
  ScrollBody,
  SelectField,
  StackScreen,
  SubmitFooter,
  TextField,
  UserHeading,
} from '../../../shared/ui';
import { CredentialsCard } from '../components/CredentialsCard';
import { TemporaryPasswordField } from '../components/TemporaryPasswordField';
import { useUserForm } from '../hooks/useUserForm';
import { useUsers } from '../hooks/useUsers';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  field: 'Reports progress on assigned projects',
  reviewer: 'Approves updates and records payments',
  admin: 'Also manages projects and users',
  viewer: 'Reads every project and changes nothing',
};

const ROLE_OPTIONS = createOptions(ROLE_LABELS).map(option => ({
  ...option,
  description: ROLE_DESCRIPTIONS[option.value],
}));

function UserForm({
  users,
  editedUser,
}: {
  users: User[];
  editedUser: User | undefined;
}): ReactElement {
  const { form, mutation, isNewAccount, createdAccount, submitForm, closeForm } = useUserForm(
    users,
    editedUser,
  );
  const conflict = mutation.conflictingRecord;

  if (createdAccount) {
    return (
      <StackScreen
        isForm
        title="Account created"
        footer={<Button label="Done" onPress={() => closeForm('User added')} />}
      >
        <ScrollBody>
          <UserHeading user={createdAccount.user} />
          <CredentialsCard email={createdAccount.user.email} password={createdAccount.password} />
        </ScrollBody>
      </StackScreen>
    );
  }
  return (
    <StackScreen
      isForm
      title={editedUser ? 'Edit user' : 'New user'}
      footer={
        <SubmitFooter
          label="Save user"
          mutation={mutation}
          fieldErrors={form.formState.errors}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        {conflict && (
          <ConflictNotice
            description={`${conflict.name} (${conflict.email}) exists, with the password of that attempt`}
          />
        )}
        <TextField
          form={form}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          nextField="email"
        />
        <TextField
          form={form}
          name="email"
          label="Official email"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <SelectField form={form} name="role" label="Role" options={ROLE_OPTIONS} />
        {isNewAccount && <TemporaryPasswordField form={form} name="password" />}
      </ScrollBody>
    </StackScreen>
  );
}

export function UserFormScreen({ route }: ScreenProps<'UserForm'>): ReactElement {
  const users = useUsers();
  return (
    <RecordFormLoader title="User" list={users} recordId={route.params.userId}>
      {editedUser => <UserForm users={users.items} editedUser={editedUser} />}
    </RecordFormLoader>
  );
}
