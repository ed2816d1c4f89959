import type { ReactElement } from 'react';
import { PasswordField, ScrollBody, StackScreen, SubmitFooter, Text } from '../../../shared/ui';
import { useChangePassword } from '../hooks/useChangePassword';

export function ChangePasswordScreen(): ReactElement {
  const { form, mutation, submitForm } = useChangePassword();
  return (
    <StackScreen
      isForm
      title="Change password"
      footer={
        <SubmitFooter
          label="Save password"
          mutation={mutation}
          fieldErrors={form.formState.errors}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        <Text size="detail" color="secondary">
          You stay signed in here. Any other phone will ask for the new password.
        </Text>
        <PasswordField
          form={form}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          nextField="newPassword"
        />
        <PasswordField
          form={form}
          name="newPassword"
          label="New password"
          hint="At least 10 characters. A few words are easy to remember."
          autoComplete="new-password"
          nextField="repeatedPassword"
        />
        <PasswordField
          form={form}
          name="repeatedPassword"
          label="Repeat new password"
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </ScrollBody>
    </StackScreen>
  );
}
